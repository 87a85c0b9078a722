import {SIGN_IN_CODE_RESEND_SECONDS} from '../domain/account';
import {
  ACTIVE_FIELD_LIMIT,
  TOTAL_FIELD_LIMIT,
} from '../domain/fieldTemplateSchema';
import {PHOTO_LIMIT} from '../domain/photo';
import {MEMBER_LIMIT} from '../domain/scoutTeam';
import {
  type FailureReason,
  isConnectionError,
  ServiceError,
  type ServiceErrorCode,
} from './serviceError';

const NO_CONNECTION_MESSAGE = 'No connection. Try again when you have signal.';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

export const FAILURE_MESSAGES: Record<FailureReason, string> = {
  wrongSignInCode: "That code isn't right. Check the e-mail and try again.",
  expiredSignInCode: 'That code has expired. Ask for a new one.',
  signInAttemptLimit: 'Too many wrong codes. Ask for a new one.',
  signInResendInterval: `We just sent you a code. Wait ${SIGN_IN_CODE_RESEND_SECONDS} seconds before asking for another.`,
  signInDailyLimit:
    'Too many codes for this address today. Try again tomorrow, or continue with Google.',
  mailDeliveryFailed:
    "We couldn't send the e-mail. Check the address and try again.",
  accountDisabled: 'This account has been turned off.',
  unknownInviteCode: 'No team has that invite code. Check it with your admin.',
  inviteAttemptLimit: 'Too many wrong invite codes. Try again in an hour.',
  alreadyMember: "You're already in a team. Leave it first.",
  memberLimit: `This team is full: it has ${MEMBER_LIMIT} members.`,
  notMember: 'No longer a member',
  notAdmin: 'Only an admin can do this.',
  notAuthor: 'Only its author or an admin can change this.',
  unknownMember: 'That person is no longer in the team.',
  lastAdmin: 'A team needs an admin. Make someone else an admin first.',
  onlyMember:
    "You're now the team's only member, so this would delete the team too. Nothing was deleted. Check the members, then try again.",
  fieldTypeChanged:
    "A published field's type can't change. Archive it and add a new field.",
  fieldLimit: `With the fields another admin published, the card would pass ${ACTIVE_FIELD_LIMIT} active fields or ${TOTAL_FIELD_LIMIT} in all.`,
  recordDeleted: 'A teammate deleted this.',
  photoLimit: `This team already has ${PHOTO_LIMIT} photos this season.`,
  photoIncomplete: "Part of the photo didn't arrive. Try again.",
  storageWriteFailed:
    "Couldn't save on this phone. Free up some storage and try again.",
  signInFailed: "That sign-in didn't work. Try again, or sign in another way.",
  socialAccountConflict:
    'This address already has an account. Sign in with an e-mailed code.',
  cameraDenied: 'Camera access off — choose from library or enable in settings',
  cameraUnavailable:
    "The camera isn't available. Choose from the library instead.",
  libraryDenied: 'Photo library access is off. Enable it in settings.',
  imageUnreadable: "That image can't be read. Choose another one.",
  imageTooLarge:
    'That image is over 2 MB even after resizing. Crop it tighter or choose another one.',
  photoFileMissing:
    'The photo is no longer on this phone. Discard it and take a new one.',
  shareFailed: "Couldn't open the share sheet. Try again.",
};

const CODE_MESSAGES: Partial<Record<ServiceErrorCode, string>> = {
  'already-exists': 'The server already has this.',
  'failed-precondition': "The server didn't accept this.",
  'invalid-argument': "The server didn't accept what was entered.",
  'not-found': 'The server no longer has this.',
  'out-of-range': 'A value is outside the range that the server accepts.',
  'permission-denied': "You don't have permission to do this.",
  'resource-exhausted': 'The server is busy. Try again in a minute.',
  unauthenticated: 'Your sign-in has expired. Sign in again.',
};

const PARAMETER_LABELS: Record<string, string> = {
  accentColor: 'accent colour',
  caption: 'caption',
  code: 'code',
  displayName: 'name',
  drivetrain: 'drivetrain',
  email: 'e-mail address',
  fields: 'card fields',
  inviteCode: 'invite code',
  name: 'team name',
  notes: 'notes',
  primaryColor: 'primary colour',
  teamNumber: 'team number',
  values: 'answers',
};

const getParameterMessage = (parameter: string) => {
  const [rootKey = ''] = parameter.split(/[.[]/);
  const label = PARAMETER_LABELS[rootKey];
  return label && `The server didn't accept the ${label}. Check and try again.`;
};

/** Returns the text that tells the user about `error`, without codes or ids. */
export const getErrorMessage = (error: unknown) => {
  if (!(error instanceof ServiceError)) {
    return UNEXPECTED_ERROR_MESSAGE;
  }
  if (isConnectionError(error)) {
    return NO_CONNECTION_MESSAGE;
  }
  return (
    (error.reason && FAILURE_MESSAGES[error.reason]) ||
    (error.parameter && getParameterMessage(error.parameter)) ||
    CODE_MESSAGES[error.code] ||
    UNEXPECTED_ERROR_MESSAGE
  );
};
