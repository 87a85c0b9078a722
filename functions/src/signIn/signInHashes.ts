import {createHmac} from 'node:crypto';

import {defineSecret} from 'firebase-functions/params';

export const signInCodeSecret = defineSecret('SIGN_IN_CODE_SECRET');

// Without a key, a hash of six digits or of an address is reversed by guessing.
const computeHmac = (text: string) =>
  createHmac('sha256', signInCodeSecret.value()).update(text).digest('hex');

export const hashEmail = (email: string) => computeHmac(`email:${email}`);

export const hashSignInCode = (email: string, code: string) =>
  computeHmac(`code:${email}:${code}`);
