import {object} from 'yup';

import {
  booleanSchema,
  createTextSchema,
  trimmedStringSchema,
} from './schemaPrimitives';

export interface User {
  id: string;
  email: string;
  displayName: string;
  createdAt: number;
  scoutTeamId: string | null;
}

export const DISPLAY_NAME_MAX_LENGTH = 40;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_CODE_RESEND_SECONDS = 60;
/** Deleting a workspace with a season of records can take minutes. */
export const DELETE_ACCOUNT_TIMEOUT_SECONDS = 540;

const EMAIL_MAX_LENGTH = 254;
const EMAIL_MESSAGE = 'Enter one e-mail address, like you@school.org.';
const SIGN_IN_CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the e-mail.`;

const emailSchema = createTextSchema(EMAIL_MAX_LENGTH)
  .transform((value: unknown) =>
    typeof value === 'string' ? value.toLowerCase() : value,
  )
  .email(EMAIL_MESSAGE)
  .matches(/@.+\./, EMAIL_MESSAGE)
  .required(EMAIL_MESSAGE);

export const displayNameSchema = createTextSchema(
  DISPLAY_NAME_MAX_LENGTH,
).required('Enter the name your teammates know you by.');

export const requestSignInCodeSchema = object({email: emailSchema});

export const verifySignInCodeSchema = object({
  email: emailSchema,
  code: trimmedStringSchema
    .matches(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), SIGN_IN_CODE_MESSAGE)
    .required(SIGN_IN_CODE_MESSAGE),
});

export const updateDisplayNameSchema = object({displayName: displayNameSchema});

/** `deleteWorkspace` is the user's consent to delete a workspace that has no other member. */
export const deleteAccountSchema = object({deleteWorkspace: booleanSchema});
