// The `google.rpc.Status` that Firestore's REST API sends with each HTTP status.
const FIRESTORE_ERRORS = {
  400: {
    status: 'INVALID_ARGUMENT',
    message: 'Request contains an invalid argument.',
  },
  401: {
    status: 'UNAUTHENTICATED',
    message: 'Missing or invalid authentication.',
  },
  403: {
    status: 'PERMISSION_DENIED',
    message: 'Missing or insufficient permissions.',
  },
  409: {
    status: 'ABORTED',
    message: 'Too much contention on these documents. Please try again.',
  },
  429: {status: 'RESOURCE_EXHAUSTED', message: 'Quota exceeded.'},
  500: {status: 'INTERNAL', message: 'Internal error encountered.'},
  503: {
    status: 'UNAVAILABLE',
    message: 'The service is currently unavailable.',
  },
};

export type ErrorStatusCode = keyof typeof FIRESTORE_ERRORS;

/** The callable protocol reads the same `error.status` and `error.message`. */
export const createErrorBody = (code: ErrorStatusCode) => ({
  error: {code, ...FIRESTORE_ERRORS[code]},
});
