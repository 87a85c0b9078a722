import {randomUUID} from 'node:crypto';

import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';

if (!process.env.FIRESTORE_EMULATOR_HOST) {
  throw new Error('FIRESTORE_EMULATOR_HOST is not set');
}

// A project has one directory, which other suites read. This module replaces
// `firebaseAdmin`, so that each test file gets a project of its own.
export const firestore = getFirestore(
  initializeApp({projectId: `demo-directory-${randomUUID().slice(0, 8)}`}),
);
