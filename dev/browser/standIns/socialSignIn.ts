import './accountChooser.css';

import type {
  SocialProvider,
  SocialSignIn,
} from '../../../src/services/deviceServices';
import {
  type Account,
  createSocialCredential,
  TEST_ACCOUNTS,
} from '../../testAccounts';

const PROVIDER_NAMES = {google: 'Google', apple: 'Apple'};

const ACCOUNTS = Object.values(TEST_ACCOUNTS);

const ACCOUNT_BUTTONS_HTML = ACCOUNTS.map(
  ({email, displayName, description}) => `
    <button value="${email}">
      ${displayName}
      <small>${description}</small>
      <small>${email}</small>
    </button>`,
).join('');

const chooseAccount = (provider: SocialProvider) =>
  new Promise<Account | undefined>(resolve => {
    const dialog = document.createElement('dialog');
    dialog.className = 'account-chooser';
    dialog.ariaLabel = 'Choose a test account';
    dialog.innerHTML = `
      <form method="dialog">
        <h2 tabindex="-1" autofocus>${dialog.ariaLabel}</h2>
        <small>On a phone, ${PROVIDER_NAMES[provider]} shows its own sign-in here.</small>
        ${ACCOUNT_BUTTONS_HTML}
        <button class="cancel">Cancel</button>
      </form>`;
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(ACCOUNTS.find(({email}) => email === dialog.returnValue));
    });
    document.body.append(dialog);
    dialog.showModal();
  });

export const socialSignIn: SocialSignIn = {
  providers: ['google', 'apple'],
  requestCredential: async provider => {
    const account = await chooseAccount(provider);
    return account ? createSocialCredential(account, provider) : null;
  },
};
