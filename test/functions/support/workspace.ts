import {getChunkId, type PhotoReference} from '../../../src/domain/photoChunk';
import {buildChunk, buildTeamInput} from '../../support/emulatorRecords';
import {createCaller} from './client';
import {readDocument, readWorkspaceRecords, writeDocument} from './database';

const WORKSPACE_COLLECTIONS = [
  'memberships',
  'inviteCodes',
  'fieldTemplates',
  'followedEvents',
  'scoutCards',
  'robotProfiles',
  'photos',
  'photoChunks',
];

export const readInviteCodes = async (scoutTeamId: string) =>
  (await readWorkspaceRecords('inviteCodes', scoutTeamId)).map(
    ({code}) => code,
  );

export const readRoles = async (scoutTeamId: string) =>
  (await readWorkspaceRecords('memberships', scoutTeamId))
    .map(({role}) => role)
    .sort();

export const readAllWorkspaceDocuments = async (scoutTeamId: string) => {
  const results = await Promise.all([
    readDocument(`scoutTeams/${scoutTeamId}`),
    ...WORKSPACE_COLLECTIONS.map(name =>
      readWorkspaceRecords(name, scoutTeamId),
    ),
  ]);
  return results.flat().filter(Boolean);
};

export const joinWithCode = (caller, inviteCode: string) =>
  caller.call('joinScoutTeam', {displayName: 'Grace', inviteCode});

/** Creates a workspace whose only member is `admin`. */
export const createWorkspace = async () => {
  const admin = await createCaller();
  const {scoutTeam} = await admin.call('createScoutTeam', buildTeamInput());
  const scoutTeamId: string = scoutTeam.id;
  const [inviteCode] = await readInviteCodes(scoutTeamId);

  const addScout = async () => {
    const scout = await createCaller();
    await joinWithCode(scout, inviteCode);
    return scout;
  };
  const addAdmin = async () => {
    const member = await addScout();
    await admin.call('setMemberRole', {
      scoutTeamId,
      userId: member.id,
      role: 'admin',
    });
    return member;
  };
  return {scoutTeamId, inviteCode, admin, addScout, addAdmin};
};

export const writeChunk = (photo: PhotoReference, overrides = {}) => {
  const chunk = buildChunk(photo, overrides);
  return writeDocument(`photoChunks/${getChunkId(photo, chunk.index)}`, chunk);
};
