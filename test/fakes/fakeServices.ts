import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';

import {createAccountHandlers} from './fakeAccountHandlers';
import {createFakeAuth} from './fakeAuth';
import {createFakeDevice} from './fakeDevice';
import {createFakeNetwork} from './fakeNetwork';
import {createFakePhotoStore} from './fakePhotoStore';
import {createRecordHandlers} from './fakeRecordHandlers';
import type {FakeServer} from './fakeServer';
import {createFakeSubscriptions} from './fakeSubscriptions';
import type {FakeAccount} from './records';

const createDirectoryHandlers = ({directory}: FakeServer) => ({
  getStatus: () => directory.status,
  getEvents: season =>
    directory.events.filter(event => event.season === season),
  getEvent: eventKey =>
    directory.events.find(event => event.key === eventKey) ?? null,
  getTeams: teamNumbers =>
    directory.teams.filter(team => teamNumbers.includes(team.number)),
});

/** One device's `AppServices`, signed in as `account`, with its `network` controls. */
export const createFakeServices = (
  server: FakeServer,
  account: FakeAccount | null,
) => {
  const network = createFakeNetwork();
  const device = createFakeDevice(network);
  const auth = createFakeAuth(network, account);
  const getUserId = () => auth.getAccount()?.id;

  const {
    subscribeToUser,
    subscribeToScoutTeam,
    createWorkspaceSubscription,
    createChangeSubscription,
  } = createFakeSubscriptions(server, network, getUserId);
  const requests = mapValues(
    {
      ...createAccountHandlers(server, auth.getAccount),
      ...createRecordHandlers(server, getUserId),
      ...createDirectoryHandlers(server),
    },
    (handler, name) => network.createRequest(name, handler),
  );

  return {
    ...device,
    network,
    auth,
    users: {
      subscribeToUser,
      ...pick(requests, 'updateDisplayName', 'deleteAccount'),
    },
    scoutTeams: {
      subscribeToScoutTeam,
      subscribeToInviteCodes: createWorkspaceSubscription(server.inviteCodes),
      ...pick(
        requests,
        'createScoutTeam',
        'regenerateInviteCode',
        'updateTeamColors',
      ),
    },
    memberships: {
      subscribeToMemberships: createWorkspaceSubscription(server.memberships),
      ...pick(
        requests,
        'getMembership',
        'joinScoutTeam',
        'leaveScoutTeam',
        'removeMember',
        'setMemberRole',
      ),
    },
    followedEvents: {
      subscribeToFollowedEvents: createWorkspaceSubscription(server.follows),
      setEventFollowed: requests.setEventFollowed,
    },
    fieldTemplates: {
      subscribeToTemplates: createWorkspaceSubscription(server.templates),
      publishTemplate: requests.publishTemplate,
    },
    scoutCards: {
      subscribeToCards: createChangeSubscription(server.cards),
      ...pick(requests, 'getCard', 'writeCards', 'updateScoutCardAsAdmin'),
    },
    robotProfiles: {
      subscribeToRobotProfiles: createChangeSubscription(server.robotProfiles),
      saveRobotProfile: requests.saveRobotProfile,
    },
    photos: {
      subscribeToPhotos: createChangeSubscription(server.photos),
      ...pick(requests, 'savePhoto', 'deletePhoto'),
    },
    photoStore: createFakePhotoStore(server.images, network, device.photoFiles),
    directory: pick(requests, 'getStatus', 'getEvents', 'getEvent', 'getTeams'),
    resetSubscriptionConnection: async () => {},
  };
};

export type FakeServices = ReturnType<typeof createFakeServices>;
