import {ServiceError} from '../../src/services/serviceError';
import type {FakeServer} from './fakeServer';
import type {FakeAccount} from './records';

export const REGENERATED_INVITE_CODE = 'P4W8ZN';

/** Imitates the successful path of the account functions. A test intercepts for a rejection. */
export const createAccountHandlers = (
  server: FakeServer,
  getAccount: () => FakeAccount,
) => {
  const regenerateInviteCode = ({scoutTeamId}) =>
    server.inviteCodes.put({
      id: scoutTeamId,
      scoutTeamId,
      code: REGENERATED_INVITE_CODE,
    });

  return {
    regenerateInviteCode,
    createScoutTeam: ({scoutTeamId, displayName, ...details}) => {
      server.scoutTeams.put({
        ...details,
        id: scoutTeamId,
        createdAt: Date.now(),
        updatedAt: 0,
      });
      regenerateInviteCode({scoutTeamId});
      return server.addMember(
        {...getAccount(), displayName},
        'admin',
        scoutTeamId,
      );
    },
    joinScoutTeam: ({inviteCode, displayName}) => {
      const invite = server.inviteCodes
        .list()
        .find(({code}) => code === inviteCode);
      if (!invite) {
        throw new ServiceError('not-found', 'inviteCode is unknown', {
          reason: 'unknownInviteCode',
        });
      }
      return server.addMember(
        {...getAccount(), displayName},
        'scout',
        invite.scoutTeamId,
      );
    },
    leaveScoutTeam: () => server.removeMember(getAccount().id),
    removeMember: ({scoutTeamId, userId}) => {
      server.removeMember(userId);
      regenerateInviteCode({scoutTeamId});
    },
    setMemberRole: ({userId, role}) => server.updateMembership(userId, {role}),
    updateDisplayName: ({displayName}) => {
      server.users.put({...server.users.get(getAccount().id), displayName});
      server.updateMembership(getAccount().id, {displayName});
    },
    deleteAccount: () => server.users.remove(getAccount().id),
  };
};
