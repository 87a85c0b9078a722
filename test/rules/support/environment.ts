import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';

import {
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {doc, setLogLevel} from 'firebase/firestore';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getFirestore as getAdminFirestore} from 'firebase-admin/firestore';

import {PROJECT_ID} from '../../../dev/ports';
import {getMembershipId, type MemberRole} from '../../../src/domain/scoutTeam';
import {buildMembership} from '../../support/emulatorRecords';

// Jest evaluates this module once per test file, so each file has its own ids.
export const SCOUT_TEAM_ID = randomUUID();
export const OTHER_SCOUT_TEAM_ID = randomUUID();

export const USER_IDS = {
  /** The admin of the other workspace. */
  nonMember: randomUUID(),
  /** A former admin. */
  removedMember: randomUUID(),
  scout: randomUUID(),
  /** The scout who owns the documents under test. */
  author: randomUUID(),
  admin: randomUUID(),
};

export type Actor = keyof typeof USER_IDS | 'signedOut';

// A separate project, because other suites read the one `directory/status`.
const projectId = `${PROJECT_ID}-rules`;
const adminApp = initializeApp({projectId});

let environment: RulesTestEnvironment;
const clients = {};

export const getFirestore = (actor: Actor) => {
  clients[actor] ??= (
    actor === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(USER_IDS[actor])
  ).firestore();
  return clients[actor];
};

export const getReference = (actor: Actor, path: string) =>
  doc(getFirestore(actor), path);

/** Writes `data`, or deletes the document if it is null, bypassing the rules. */
export const seedDocument = (path: string, data: object | null) => {
  const reference = getAdminFirestore(adminApp).doc(path);
  return data ? reference.set(data) : reference.delete();
};

export const getMembershipPath = (scoutTeamId: string, userId: string) =>
  `memberships/${getMembershipId(scoutTeamId, userId)}`;

export const seedMembership = (
  scoutTeamId: string,
  userId: string,
  role: MemberRole,
) =>
  seedDocument(
    getMembershipPath(scoutTeamId, userId),
    buildMembership(scoutTeamId, userId, role),
  );

/** Returns false for `permission-denied`, and rethrows any other error. */
export const isAllowed = async (request: Promise<unknown>) => {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return false;
  }
};

beforeAll(async () => {
  // The SDK logs a warning for every denied write.
  setLogLevel('error');
  environment = await initializeTestEnvironment({
    projectId,
    firestore: {
      rules: readFileSync(require.resolve('../../../firestore.rules'), 'utf8'),
    },
  });
  await Promise.all([
    seedMembership(OTHER_SCOUT_TEAM_ID, USER_IDS.nonMember, 'admin'),
    seedMembership(SCOUT_TEAM_ID, USER_IDS.removedMember, 'admin'),
    seedMembership(SCOUT_TEAM_ID, USER_IDS.scout, 'scout'),
    seedMembership(SCOUT_TEAM_ID, USER_IDS.author, 'scout'),
    seedMembership(SCOUT_TEAM_ID, USER_IDS.admin, 'admin'),
  ]);
  await seedDocument(
    getMembershipPath(SCOUT_TEAM_ID, USER_IDS.removedMember),
    null,
  );
});

afterAll(() => Promise.all([environment.cleanup(), deleteApp(adminApp)]));
