import {
  type FailureReason,
  ServiceError,
  type ServiceErrorCode,
} from '../serviceError';
import {getNativeErrorCode} from './nativeErrors';

interface PickerFailure {
  code: ServiceErrorCode;
  reason: FailureReason;
}

const CAMERA_UNAVAILABLE: PickerFailure = {
  code: 'failed-precondition',
  reason: 'cameraUnavailable',
};
const DISK_FULL: PickerFailure = {
  code: 'resource-exhausted',
  reason: 'storageWriteFailed',
};
const IMAGE_UNREADABLE: PickerFailure = {
  code: 'invalid-argument',
  reason: 'imageUnreadable',
};

const FAILURES_BY_NATIVE_CODE: Record<string, PickerFailure> = {
  E_NO_CAMERA_PERMISSION: {code: 'permission-denied', reason: 'cameraDenied'},
  E_NO_LIBRARY_PERMISSION: {code: 'permission-denied', reason: 'libraryDenied'},
  E_CAMERA_IS_NOT_AVAILABLE: CAMERA_UNAVAILABLE,
  E_CANNOT_LAUNCH_CAMERA: CAMERA_UNAVAILABLE,
  E_FAILED_TO_OPEN_CAMERA: CAMERA_UNAVAILABLE,
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: CAMERA_UNAVAILABLE,
  E_CANNOT_SAVE_IMAGE: DISK_FULL,
};

// Android reports a full disk under unrelated codes, with errno in the message.
const isDiskFullError = (error: unknown) =>
  error instanceof Error && /ENOSPC|No space left/.test(error.message);

export const isPickerCancellation = (error: unknown) =>
  getNativeErrorCode(error) === 'E_PICKER_CANCELLED';

export const convertPickerError = (cause: unknown) => {
  const nativeCode = getNativeErrorCode(cause);
  const {code, reason} = isDiskFullError(cause)
    ? DISK_FULL
    : (FAILURES_BY_NATIVE_CODE[nativeCode] ?? IMAGE_UNREADABLE);
  return new ServiceError(code, `Picker failed with code "${nativeCode}"`, {
    reason,
    cause,
  });
};
