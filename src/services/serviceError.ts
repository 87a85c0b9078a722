import type {RejectionReason} from '../domain/rejectionReason';

/** The gRPC status names that Firestore and callable functions share. */
export const SERVICE_ERROR_CODES = [
  'aborted',
  'already-exists',
  'cancelled',
  'data-loss',
  'deadline-exceeded',
  'failed-precondition',
  'internal',
  'invalid-argument',
  'not-found',
  'out-of-range',
  'permission-denied',
  'resource-exhausted',
  'unauthenticated',
  'unavailable',
  'unimplemented',
  'unknown',
] as const;
export type ServiceErrorCode = (typeof SERVICE_ERROR_CODES)[number];

type DeviceFailureReason =
  | 'storageWriteFailed'
  | 'signInFailed'
  | 'socialAccountConflict'
  | 'cameraDenied'
  | 'cameraUnavailable'
  | 'libraryDenied'
  | 'imageUnreadable'
  | 'imageTooLarge'
  | 'photoFileMissing'
  | 'shareFailed';

export type FailureReason = RejectionReason | DeviceFailureReason;

interface ServiceErrorOptions {
  reason?: FailureReason;
  parameter?: string;
  cause?: unknown;
}

/** The error with which every service rejects. */
export class ServiceError extends Error {
  override readonly name = 'ServiceError';
  readonly code: ServiceErrorCode;
  readonly reason?: FailureReason;
  readonly parameter?: string;

  constructor(
    code: ServiceErrorCode,
    message: string,
    {reason, parameter, cause}: ServiceErrorOptions = {},
  ) {
    super(message, {cause});
    this.code = code;
    this.reason = reason;
    this.parameter = parameter;
  }
}

const PERMANENT_ERROR_CODES: ServiceErrorCode[] = [
  'already-exists',
  'failed-precondition',
  'invalid-argument',
  'not-found',
  'out-of-range',
  'permission-denied',
];

/** True when repeating the same request cannot succeed. */
export const isPermanentError = (error: unknown): error is ServiceError =>
  error instanceof ServiceError && PERMANENT_ERROR_CODES.includes(error.code);

export const hasErrorCode = (error: unknown, code: ServiceErrorCode) =>
  error instanceof ServiceError && error.code === code;

export const hasFailureReason = (error: unknown, reason: FailureReason) =>
  error instanceof ServiceError && error.reason === reason;

// Without a network, Firestore lite throws `unknown` and a callable `internal`.
const CONNECTION_ERROR_CODES: ServiceErrorCode[] = [
  'deadline-exceeded',
  'internal',
  'unavailable',
  'unknown',
];

export const isConnectionError = (error: unknown) =>
  error instanceof ServiceError &&
  !error.reason &&
  CONNECTION_ERROR_CODES.includes(error.code);
