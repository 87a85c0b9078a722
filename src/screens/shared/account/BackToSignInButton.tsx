import {Button, type ButtonVariant} from '../../../components/Button';
import {showErrorToast} from '../../../components/ToastHost';
import {useServices} from '../../../hooks/useServices';

interface Props {
  variant: ButtonVariant;
}

/** Ends the Auth session only. Unlike the `signOut` thunk, it wipes nothing. */
export const BackToSignInButton = ({variant}: Props) => {
  const {auth} = useServices();
  return (
    <Button
      label="Back to sign-in"
      variant={variant}
      onPress={() => void auth.signOut().catch(showErrorToast)}
    />
  );
};
