/**
 * The localStorage keys with which a test, or the browser's console, controls
 * the preview. Their values survive a reload.
 */
export const SETTING_KEYS = {
  /** With "true", connectivity reports offline from the next `storage` event. */
  isOffline: 'preview.isOffline',
  /** With "true", the camera permission is denied. */
  isCameraDenied: 'preview.isCameraDenied',
  /** An `Account` as JSON, which the next page load signs in. */
  initialAccount: 'preview.initialAccount',
};
