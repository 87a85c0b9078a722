import {useState} from 'react';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';
import type {SocialProvider} from '../../services/deviceServices';
import {RequestError} from '../shared/account/RequestError';

const PROVIDER_NAMES: Record<SocialProvider, string> = {
  google: 'Google',
  apple: 'Apple',
};

export const SocialSignInButtons = () => {
  const {auth, socialSignIn} = useServices();
  const [lastProvider, setLastProvider] = useState<SocialProvider | null>(null);

  const signIn = useAsyncAction(async (provider: SocialProvider) => {
    setLastProvider(provider);
    const credential = await socialSignIn.requestCredential(provider);
    if (credential) {
      await auth.signInWithSocialCredential(credential);
    }
  });

  if (socialSignIn.providers.length === 0) {
    return null;
  }
  return (
    <>
      <AppText variant="secondary" align="center">
        or
      </AppText>
      {socialSignIn.providers.map(provider => (
        <Button
          key={provider}
          label={`Continue with ${PROVIDER_NAMES[provider]}`}
          icon={provider}
          variant="outlined"
          isLoading={signIn.isRunning && provider === lastProvider}
          onPress={() => signIn.run(provider)}
        />
      ))}
      {lastProvider && (
        <RequestError
          error={signIn.error}
          onRetry={() => signIn.run(lastProvider)}
        />
      )}
    </>
  );
};
