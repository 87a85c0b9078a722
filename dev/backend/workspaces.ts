import {randomUUID} from 'node:crypto';

import {getFollowedEventId} from '../../src/domain/followedEvent';
import {DEFAULT_TEAM_COLORS} from '../../src/domain/scoutTeam';
import type {Account} from '../testAccounts';
import {callAs, createAccount} from './accounts';
import {collections, createWorkspaceQuery} from './admin';

export interface Member extends Account {
  userId: string;
}

export interface Workspace {
  scoutTeamId: string;
  admin: Member;
}

export const createWorkspace = async (
  adminAccount = createAccount('Test Admin'),
  scoutTeamId: string = randomUUID(),
): Promise<Workspace> => {
  const {user} = await callAs(adminAccount, 'createScoutTeam', {
    scoutTeamId,
    displayName: adminAccount.displayName,
    name: 'Iron Owls',
    teamNumber: 1234,
    ...DEFAULT_TEAM_COLORS,
  });
  return {scoutTeamId, admin: {...adminAccount, userId: user.id}};
};

/** Resolves with undefined when the workspace does not exist. */
export const findInviteCode = async (scoutTeamId: string) => {
  const {docs} = await createWorkspaceQuery(
    collections.inviteCodes,
    scoutTeamId,
  ).get();
  return docs[0]?.id;
};

export const addScout = async (
  {scoutTeamId}: Workspace,
  account = createAccount('Test Scout'),
): Promise<Member> => {
  const inviteCode = await findInviteCode(scoutTeamId);
  if (!inviteCode) {
    throw new Error(`Workspace ${scoutTeamId} has no invite code`);
  }
  const {user} = await callAs(account, 'joinScoutTeam', {
    displayName: account.displayName,
    inviteCode,
  });
  return {...account, userId: user.id};
};

export const followEvent = (
  {scoutTeamId, admin}: Workspace,
  eventKey: string,
) =>
  callAs(admin, 'setEventFollowed', {
    id: getFollowedEventId(scoutTeamId, eventKey),
    scoutTeamId,
    eventKey,
    followed: true,
    updatedAt: Date.now(),
  });
