import {Button} from '../../components/Button';
import {showToast} from '../../components/ToastHost';
import {SIGN_IN_CODE_RESEND_SECONDS} from '../../domain/account';
import {useAppDispatch} from '../../hooks/storeHooks';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {requestSignInCode} from '../../store/session/signIn.thunks';
import {RequestError} from '../shared/account/RequestError';
import {useCountdown} from './useCountdown';

interface Props {
  email: string;
  onResend: () => void;
}

export const ResendCode = ({email, onResend}: Props) => {
  const dispatch = useAppDispatch();
  const {remainingSeconds, restartCountdown} = useCountdown(
    SIGN_IN_CODE_RESEND_SECONDS,
  );
  const isWaiting = remainingSeconds > 0;

  const resend = useAsyncAction(async () => {
    onResend();
    await dispatch(requestSignInCode(email));
    restartCountdown();
    showToast('success', 'A new code is on its way.');
  });

  return (
    <>
      <Button
        label={isWaiting ? `Resend in ${remainingSeconds} s` : 'Resend code'}
        variant="tonal"
        disabled={isWaiting}
        isLoading={resend.isRunning}
        onPress={resend.run}
      />
      <RequestError error={resend.error} onRetry={resend.run} />
    </>
  );
};
