import {collection, query, where} from 'firebase/firestore/lite';
import chunk from 'lodash/chunk';

import type {DirectoryTeam} from '../../domain/directory';
import type {DirectoryApi} from '../serverServices';
import {readDocument, readDocuments} from './documentReads';
import type {FirebaseClients} from './firebaseClients';

// Firestore accepts at most 30 values in an `in` filter.
const IN_FILTER_LIMIT = 30;

export const createDirectoryApi = ({
  liteFirestore,
}: FirebaseClients): DirectoryApi => {
  const events = collection(liteFirestore, 'events');
  const teams = collection(liteFirestore, 'teams');

  return {
    getStatus: () => readDocument(liteFirestore, 'directory', 'status'),
    getEvents: season =>
      readDocuments(query(events, where('season', '==', season))),
    getEvent: eventKey => readDocument(liteFirestore, events.id, eventKey),
    getTeams: async teamNumbers => {
      const pages = await Promise.all(
        chunk(teamNumbers, IN_FILTER_LIMIT).map(pageNumbers =>
          readDocuments<DirectoryTeam>(
            query(teams, where('number', 'in', pageNumbers)),
          ),
        ),
      );
      return pages.flat();
    },
  };
};
