export const createNativeError = (code, message = 'Native failure') =>
  Object.assign(new Error(message), {code});
