import {useState} from 'react';
import {useWindowDimensions} from 'react-native';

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

// Below this window width, at a font scale of 1, the provider's name is cut off.
const FULL_LABEL_MIN_WIDTH = 300;

const getFullLabel = (provider: SocialProvider) =>
  `Continue with ${PROVIDER_NAMES[provider]}`;

export const SocialSignInButtons = () => {
  const {auth, socialSignIn} = useServices();
  const [lastProvider, setLastProvider] = useState<SocialProvider | null>(null);
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width / fontScale < FULL_LABEL_MIN_WIDTH;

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
          label={isNarrow ? PROVIDER_NAMES[provider] : getFullLabel(provider)}
          accessibilityLabel={getFullLabel(provider)}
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
