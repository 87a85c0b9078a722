import {disableNetwork, enableNetwork} from 'firebase/firestore';

import type {PhotoFiles} from '../deviceServices';
import type {ServerServices} from '../serverServices';
import {createAuthApi} from './auth.api';
import {createDirectoryApi} from './directory.api';
import {createFieldTemplatesApi} from './fieldTemplates.api';
import type {FirebaseClients} from './firebaseClients';
import {createFollowedEventsApi} from './followedEvents.api';
import {createMembershipsApi} from './memberships.api';
import {createFirestorePhotoStore} from './photoChunks.api';
import {createPhotosApi} from './photos.api';
import {createRobotProfilesApi} from './robotProfiles.api';
import {createScoutCardsApi} from './scoutCards.api';
import {createScoutTeamsApi} from './scoutTeams.api';
import {createUsersApi} from './users.api';

export const createFirebaseServices = (
  clients: FirebaseClients,
  photoFiles: PhotoFiles,
): ServerServices => ({
  auth: createAuthApi(clients),
  users: createUsersApi(clients),
  scoutTeams: createScoutTeamsApi(clients),
  memberships: createMembershipsApi(clients),
  followedEvents: createFollowedEventsApi(clients),
  fieldTemplates: createFieldTemplatesApi(clients),
  scoutCards: createScoutCardsApi(clients),
  robotProfiles: createRobotProfilesApi(clients),
  photos: createPhotosApi(clients),
  photoStore: createFirestorePhotoStore(clients, photoFiles),
  directory: createDirectoryApi(clients),
  resetSubscriptionConnection: async () => {
    await disableNetwork(clients.realtimeFirestore);
    await enableNetwork(clients.realtimeFirestore);
  },
});
