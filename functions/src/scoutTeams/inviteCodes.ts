import {randomInt} from 'node:crypto';

import type {Transaction} from 'firebase-admin/firestore';
import times from 'lodash/times';

import {
  INVITE_CODE_LENGTH,
  type InviteCode,
} from '../../../src/domain/scoutTeam';
import {
  collections,
  createWorkspaceQuery,
  readDocument,
} from '../common/collections';

// Each export reads and then writes, so a transaction calls it after its other
// reads and before its other writes.

// Omits 0, O, 1 and I, which are easily confused.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

const generateCode = () =>
  times(INVITE_CODE_LENGTH, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');

const readInviteCodes = (transaction: Transaction, scoutTeamId: string) =>
  transaction.get(createWorkspaceQuery(collections.inviteCodes, scoutTeamId));

export const createInviteCode = async (
  transaction: Transaction,
  scoutTeamId: string,
): Promise<InviteCode> => {
  let code = generateCode();
  while (await readDocument(transaction, collections.inviteCodes.doc(code))) {
    code = generateCode();
  }
  const inviteCode = {code, scoutTeamId};
  transaction.set(collections.inviteCodes.doc(code), inviteCode);
  return inviteCode;
};

export const replaceInviteCode = async (
  transaction: Transaction,
  scoutTeamId: string,
) => {
  const previousCodes = await readInviteCodes(transaction, scoutTeamId);
  const inviteCode = await createInviteCode(transaction, scoutTeamId);
  previousCodes.forEach(({ref}) => transaction.delete(ref));
  return inviteCode;
};

export const deleteInviteCode = async (
  transaction: Transaction,
  scoutTeamId: string,
) => {
  const inviteCodes = await readInviteCodes(transaction, scoutTeamId);
  inviteCodes.forEach(({ref}) => transaction.delete(ref));
};
