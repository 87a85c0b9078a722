import {randomUUID} from 'node:crypto';

import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';

if (!process.env.FIRESTORE_EMULATOR_HOST) {
  throw new Error('FIRESTORE_EMULATOR_HOST is not set');
}

// A project has one directory, which other suites read, so each test file
// replaces `firebaseAdmin` with this module to get a project of its own.
export const firestore = getFirestore(
  initializeApp({projectId: `demo-directory-${randomUUID().slice(0, 8)}`}),
);
