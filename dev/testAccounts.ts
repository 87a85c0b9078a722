import type {
  SocialCredential,
  SocialProvider,
} from '../src/services/deviceServices';

export interface Account {
  email: string;
  displayName: string;
}

export const TEST_ACCOUNTS = {
  admin: {
    email: 'admin@pitcard.example',
    displayName: 'Demo Admin',
    description: 'Admin of Iron Owls',
  },
  scout: {
    email: 'scout@pitcard.example',
    displayName: 'Demo Scout',
    description: 'Scout on Iron Owls',
  },
  viewer: {
    email: 'viewer@pitcard.example',
    displayName: 'Demo Viewer',
    description: 'Scout on Iron Owls',
  },
  newcomer: {
    email: 'newcomer@pitcard.example',
    displayName: 'Demo Newcomer',
    description: 'Starts without a team',
  },
};

/** The Auth emulator accepts JSON claims in place of a signed ID token. */
export const createSocialCredential = (
  {email, displayName}: Account,
  provider: SocialProvider = 'google',
): SocialCredential => ({
  provider,
  idToken: JSON.stringify({
    sub: email,
    email,
    email_verified: true,
    name: displayName,
  }),
});
