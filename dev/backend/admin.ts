// The Admin SDK reads the emulators' addresses when the modules below load.
import './applyEmulatorEnvironment';

export {
  collections,
  createWorkspaceQuery,
} from '../../functions/src/common/collections';
export {importDirectory} from '../../functions/src/directory/importDirectory';
export {auth, firestore} from '../../functions/src/firebaseAdmin';
