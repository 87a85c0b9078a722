import type {User} from '../domain/account';
import type {Callable, CallableInput} from '../domain/callables';
import type {
  DirectoryEvent,
  DirectoryStatus,
  DirectoryTeam,
} from '../domain/directory';
import type {FieldTemplate} from '../domain/fieldTemplate';
import type {FollowedEvent} from '../domain/followedEvent';
import type {Photo} from '../domain/photo';
import type {RobotProfile} from '../domain/robotProfile';
import type {ScoutCard} from '../domain/scoutCard';
import type {InviteCode, Membership, ScoutTeam} from '../domain/scoutTeam';
import type {SocialCredential} from './deviceServices';
import type {
  ChangeSubscription,
  Subscription,
  Unsubscribe,
} from './subscription';

export interface AuthUser {
  id: string;
  email: string;
  /** The name that a social provider supplied, or an empty string. */
  providerDisplayName: string;
}

export interface AuthApi {
  /** Calls `listener` once the stored session is restored, and on each change. */
  subscribeToAuthUser: (
    listener: (user: AuthUser | null) => void,
  ) => Unsubscribe;
  requestSignInCode: Callable<'requestSignInCode'>;
  signInWithCode: (input: CallableInput<'verifySignInCode'>) => Promise<void>;
  signInWithSocialCredential: (credential: SocialCredential) => Promise<void>;
  /** Signs the user out when the server has revoked the sign-in. */
  refreshIdToken: () => Promise<void>;
  signOut: () => Promise<void>;
}

export interface UsersApi {
  /** Delivers null until the user first creates or joins a workspace. */
  subscribeToUser: Subscription<User | null>;
  updateDisplayName: Callable<'updateDisplayName'>;
  deleteAccount: Callable<'deleteAccount'>;
}

export interface ScoutTeamsApi {
  subscribeToScoutTeam: Subscription<ScoutTeam | null>;
  /** For admins only. A workspace has one code at a time. */
  subscribeToInviteCodes: Subscription<InviteCode[]>;
  createScoutTeam: Callable<'createScoutTeam'>;
  regenerateInviteCode: Callable<'regenerateInviteCode'>;
  updateTeamColors: Callable<'updateTeamColors'>;
}

export interface MembershipsApi {
  subscribeToMemberships: Subscription<Membership[]>;
  getMembership: (
    scoutTeamId: string,
    userId: string,
  ) => Promise<Membership | null>;
  joinScoutTeam: Callable<'joinScoutTeam'>;
  leaveScoutTeam: Callable<'leaveScoutTeam'>;
  removeMember: Callable<'removeMember'>;
  setMemberRole: Callable<'setMemberRole'>;
}

export interface FollowedEventsApi {
  subscribeToFollowedEvents: Subscription<FollowedEvent[]>;
  setEventFollowed: Callable<'setEventFollowed'>;
}

export interface FieldTemplatesApi {
  subscribeToTemplates: Subscription<FieldTemplate[]>;
  publishTemplate: Callable<'publishTemplate'>;
}

export interface CardWrite {
  card: ScoutCard;
  /** Selects `update` over `set`, so that an edit cannot recreate a purged card. */
  existsOnServer: boolean;
}

export interface ScoutCardsApi {
  subscribeToCards: ChangeSubscription<ScoutCard>;
  getCard: (cardId: string) => Promise<ScoutCard | null>;
  /** Writes the signed-in user's own cards in one atomic batch. */
  writeCards: (writes: CardWrite[]) => Promise<void>;
  updateScoutCardAsAdmin: Callable<'updateScoutCardAsAdmin'>;
}

export interface RobotProfilesApi {
  subscribeToRobotProfiles: ChangeSubscription<RobotProfile>;
  saveRobotProfile: Callable<'saveRobotProfile'>;
}

export interface PhotosApi {
  subscribeToPhotos: ChangeSubscription<Photo>;
  savePhoto: Callable<'savePhoto'>;
  deletePhoto: Callable<'deletePhoto'>;
}

/** Holds the image data. An implementation applies its own timeouts. */
export interface PhotoStore {
  /** Resolves with the photo's `remoteKey`. */
  upload: (localUri: string, key: string) => Promise<string>;
  /** Downloads the photo once, and resolves with the URI of its local file. */
  getUrl: (remoteKey: string) => Promise<string>;
  remove: (remoteKey: string) => Promise<void>;
}

export interface DirectoryApi {
  /** Resolves with null before the server's first directory refresh. */
  getStatus: () => Promise<DirectoryStatus | null>;
  getEvents: (season: number) => Promise<DirectoryEvent[]>;
  getEvent: (eventKey: string) => Promise<DirectoryEvent | null>;
  /** Omits the teams that the directory does not list. */
  getTeams: (teamNumbers: number[]) => Promise<DirectoryTeam[]>;
}

export interface ServerServices {
  auth: AuthApi;
  users: UsersApi;
  scoutTeams: ScoutTeamsApi;
  memberships: MembershipsApi;
  followedEvents: FollowedEventsApi;
  fieldTemplates: FieldTemplatesApi;
  scoutCards: ScoutCardsApi;
  robotProfiles: RobotProfilesApi;
  photos: PhotosApi;
  photoStore: PhotoStore;
  directory: DirectoryApi;
  /** Reopens the connection that subscriptions share, which resets its backoff. */
  resetSubscriptionConnection: () => Promise<void>;
}
