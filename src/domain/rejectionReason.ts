/**
 * Why a function rejected a call. It travels as `details.reason` of the error,
 * and the app maps it to a message for the user.
 */
export type RejectionReason =
  | 'wrongSignInCode'
  | 'expiredSignInCode'
  | 'signInAttemptLimit'
  | 'signInResendInterval'
  | 'signInDailyLimit'
  | 'mailDeliveryFailed'
  | 'accountDisabled'
  | 'unknownInviteCode'
  | 'inviteAttemptLimit'
  | 'alreadyMember'
  | 'memberLimit'
  | 'notMember'
  | 'notAdmin'
  | 'notAuthor'
  | 'unknownMember'
  | 'lastAdmin'
  | 'onlyMember'
  | 'fieldTypeChanged'
  | 'fieldLimit'
  | 'recordDeleted'
  | 'photoLimit'
  | 'photoIncomplete';

export interface RejectionDetails {
  reason?: RejectionReason;
  /** For `invalid-argument`: the path of the parameter, such as `fields[2].label`. */
  parameter?: string;
}
