import {EventEmitter} from 'node:events';

import type {User} from '../../src/domain/account';
import type {FieldDef, FieldTemplate} from '../../src/domain/fieldTemplate';
import type {FollowedEvent} from '../../src/domain/followedEvent';
import type {Photo} from '../../src/domain/photo';
import type {RobotProfile} from '../../src/domain/robotProfile';
import type {ScoutCard} from '../../src/domain/scoutCard';
import {
  DEFAULT_TEAM_COLORS,
  getMembershipId,
  type InviteCode,
  type MemberRole,
  type Membership,
  type ScoutTeam,
} from '../../src/domain/scoutTeam';
import {
  ADMIN,
  createEvent,
  createTeam,
  createTemplate,
  type FakeAccount,
  SCOUT,
  SCOUT_TEAM_ID,
  SEASON,
  SECOND_SCOUT,
} from './records';

export const INVITE_CODE = 'K7M2QX';

const createCollection = <Document extends {id: string}>(
  emitter: EventEmitter,
  getServerTime: () => number,
) => {
  const documents = new Map<
    string,
    {record: Document; serverUpdatedAt: number}
  >();
  return {
    documents,
    get: (id: string) => documents.get(id)?.record ?? null,
    list: () => [...documents.values()].map(({record}) => record),
    /** Stores `records`, and returns the first. */
    put: (...records: Document[]) => {
      for (const record of records) {
        documents.set(record.id, {record, serverUpdatedAt: getServerTime()});
      }
      emitter.emit('change');
      return records[0];
    },
    remove: (id: string) => {
      documents.delete(id);
      emitter.emit('change');
    },
  };
};

/**
 * An in-memory database. It starts with one event of two teams, and one
 * workspace whose members are ADMIN, SCOUT and SECOND_SCOUT.
 */
export const createFakeServer = (getServerTime = () => Date.now()) => {
  const emitter = new EventEmitter().setMaxListeners(0);

  const server = {
    emitter,
    users: createCollection<User>(emitter, getServerTime),
    scoutTeams: createCollection<ScoutTeam>(emitter, getServerTime),
    /** `id` is the workspace's id. */
    inviteCodes: createCollection<InviteCode & {id: string}>(
      emitter,
      getServerTime,
    ),
    memberships: createCollection<Membership>(emitter, getServerTime),
    templates: createCollection<FieldTemplate>(emitter, getServerTime),
    follows: createCollection<FollowedEvent>(emitter, getServerTime),
    cards: createCollection<ScoutCard>(emitter, getServerTime),
    robotProfiles: createCollection<RobotProfile>(emitter, getServerTime),
    photos: createCollection<Photo>(emitter, getServerTime),
    /** Base64 data by remote key. */
    images: new Map<string, string>(),
    directory: {
      status: {currentSeason: SEASON, seasons: [SEASON], updatedAt: 1},
      events: [createEvent()],
      teams: [createTeam(), createTeam({number: 618, name: 'Gear Hawks'})],
    },

    addMember: (
      account: FakeAccount,
      role: MemberRole,
      scoutTeamId = SCOUT_TEAM_ID,
    ) => ({
      scoutTeam: server.scoutTeams.get(scoutTeamId),
      membership: server.memberships.put({
        id: getMembershipId(scoutTeamId, account.id),
        scoutTeamId,
        userId: account.id,
        displayName: account.displayName,
        role,
        joinedAt: getServerTime(),
      }),
      user: server.users.put({
        ...account,
        createdAt: getServerTime(),
        scoutTeamId,
      }),
    }),

    removeMember: (userId: string) => {
      const user = server.users.get(userId);
      server.memberships.remove(getMembershipId(user.scoutTeamId, userId));
      server.users.put({...user, scoutTeamId: null});
    },

    updateMembership: (userId: string, changes: Partial<Membership>) => {
      const membership = server.memberships
        .list()
        .find(member => member.userId === userId);
      if (membership) {
        server.memberships.put({...membership, ...changes});
      }
    },

    publishTemplate: (fields: FieldDef[]) =>
      server.templates.put(
        createTemplate(fields, server.templates.list().length + 1),
      ),
  };

  server.scoutTeams.put({
    id: SCOUT_TEAM_ID,
    name: 'Iron Owls',
    teamNumber: 1234,
    ...DEFAULT_TEAM_COLORS,
    createdAt: 0,
    updatedAt: 0,
  });
  server.inviteCodes.put({
    id: SCOUT_TEAM_ID,
    scoutTeamId: SCOUT_TEAM_ID,
    code: INVITE_CODE,
  });
  server.addMember(ADMIN, 'admin');
  server.addMember(SCOUT, 'scout');
  server.addMember(SECOND_SCOUT, 'scout');
  return server;
};

export type FakeServer = ReturnType<typeof createFakeServer>;
