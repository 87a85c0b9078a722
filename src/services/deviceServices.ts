import type {Unsubscribe} from './subscription';

/** The subset of AsyncStorage that the store uses. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  clear: () => Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, and on each change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export type SocialProvider = 'google' | 'apple';

export interface SocialCredential {
  provider: SocialProvider;
  idToken: string;
  rawNonce?: string;
}

export interface SocialSignIn {
  providers: SocialProvider[];
  /** Resolves with null when the user cancels. */
  requestCredential: (
    provider: SocialProvider,
  ) => Promise<SocialCredential | null>;
}

export type PhotoSource = 'camera' | 'library';

export interface ImageSize {
  width: number;
  height: number;
}

export interface PhotoPicker {
  /** Shows the system prompt if it can. Resolves with true when granted. */
  requestCameraPermission: () => Promise<boolean>;
  /** Never prompts. */
  checkCameraPermission: () => Promise<boolean>;
  openSettings: () => Promise<void>;
  /**
   * Lets the user pick and crop an image, and stores the resized JPEG as the
   * local file of `photoId`. Resolves with null when the user cancels.
   */
  pickPhoto: (
    source: PhotoSource,
    photoId: string,
  ) => Promise<ImageSize | null>;
}

/** The JPEG files on this device, one per photo id. */
export interface PhotoFiles {
  /** Resolves with null when `photoId` has no local file. */
  findUri: (photoId: string) => Promise<string | null>;
  readBase64: (localUri: string) => Promise<string>;
  /** Resolves with the file's URI. */
  writeBase64: (photoId: string, base64: string) => Promise<string>;
  /** Ignores ids that have no file. */
  deleteFiles: (photoIds: string[]) => Promise<void>;
  deleteAllFiles: () => Promise<void>;
}

export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareCsvFile: (fileName: string, content: string) => Promise<void>;
  /** Deletes the files that `shareCsvFile` wrote. */
  deleteSharedFiles: () => Promise<void>;
}

export interface Haptics {
  playSelection: () => void;
  playSuccess: () => void;
  playError: () => void;
}

/** Reports carry no answers, names or e-mail addresses, and never throw. */
export interface CrashReporter {
  reportUncaughtError: (error: unknown) => void;
  reportSyncFailure: (failure: {operation: string; code: string}) => void;
}

export interface DeviceServices {
  storage: KeyValueStorage;
  connectivity: Connectivity;
  socialSignIn: SocialSignIn;
  photoPicker: PhotoPicker;
  photoFiles: PhotoFiles;
  sharing: Sharing;
  haptics: Haptics;
  crashReporter: CrashReporter;
}
