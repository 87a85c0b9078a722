import {Banner} from '../../../components/Banner';
import {InlineError} from '../../../components/InlineError';
import {getErrorMessage} from '../../../services/errorMessages';
import {isConnectionError} from '../../../services/serviceError';

interface Props {
  /** Nothing renders without one. */
  error: unknown;
  onRetry: () => void;
}

/** Offers Retry only for a connection error: any other needs different input. */
export const RequestError = ({error, onRetry}: Props) => {
  if (!error) {
    return null;
  }
  return isConnectionError(error) ? (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={getErrorMessage(error)}
      action={{label: 'Retry', onPress: onRetry}}
    />
  ) : (
    <InlineError message={getErrorMessage(error)} />
  );
};
