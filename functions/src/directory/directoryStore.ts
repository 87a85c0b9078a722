import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import type {
  DirectoryEvent,
  DirectoryStatus,
  DirectoryTeam,
} from '../../../src/domain/directory';
import {firestore} from '../firebaseAdmin';

interface StoredStatus extends DirectoryStatus {
  /** The next run requests social links from this team number onwards. */
  resumeTeamNumber: number;
}

export type DirectoryStore = Awaited<ReturnType<typeof openDirectoryStore>>;

const STATUS_PATH = 'directory/status';

const getEventPath = ({key}: Pick<DirectoryEvent, 'key'>) => `events/${key}`;

const getTeamPath = ({number}: DirectoryTeam) => `teams/${number}`;

/** The result has the order of `paths`, with undefined for a missing document. */
const readDocuments = async <Data>(paths: string[]) => {
  // `getAll` requires at least one reference.
  if (paths.length === 0) {
    return [];
  }
  const snapshots = await firestore.getAll(
    ...paths.map(path => firestore.doc(path)),
  );
  return snapshots.map(snapshot => snapshot.data() as Data | undefined);
};

export const openDirectoryStore = async (currentSeason: number) => {
  let [storedStatus] = await readDocuments<StoredStatus>([STATUS_PATH]);

  const getStatus = (): StoredStatus => ({
    currentSeason,
    seasons: sortBy(union(storedStatus?.seasons, [currentSeason])),
    updatedAt: storedStatus?.updatedAt ?? 0,
    resumeTeamNumber: storedStatus?.resumeTeamNumber ?? 1,
  });

  const writeStatus = async (
    changes?: Pick<StoredStatus, 'resumeTeamNumber'>,
  ) => {
    const status = {...getStatus(), ...changes};
    if (!isEqual(status, storedStatus)) {
      await firestore.doc(STATUS_PATH).set(status);
      storedStatus = status;
    }
  };

  // Clients download again only when `status.updatedAt` changes, and a run can
  // end between any two writes, so the status is part of every batch.
  const writeDocuments = async <Data extends object>(
    documents: Data[],
    getPath: (document: Data) => string,
  ) => {
    if (documents.length === 0) {
      return;
    }
    const status = getStatus();
    status.updatedAt = Math.max(Date.now(), status.updatedAt + 1);
    const batch = firestore.batch().set(firestore.doc(STATUS_PATH), status);
    for (const document of documents) {
      batch.set(firestore.doc(getPath(document)), document);
    }
    await batch.commit();
    storedStatus = status;
  };

  return {
    getStatus,
    writeStatus,
    readEvents: (events: Pick<DirectoryEvent, 'key'>[]) =>
      readDocuments<DirectoryEvent>(events.map(getEventPath)),
    readTeams: (teams: DirectoryTeam[]) =>
      readDocuments<DirectoryTeam>(teams.map(getTeamPath)),
    writeEvents: (events: DirectoryEvent[]) =>
      writeDocuments(events, getEventPath),
    writeTeams: (teams: DirectoryTeam[]) => writeDocuments(teams, getTeamPath),
  };
};
