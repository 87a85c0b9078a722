import {BrandLayout} from '../../components/BrandLayout';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';

const FAILURE_STATES = {
  uncaughtError: {
    icon: 'wrench-outline',
    title: 'Something went wrong',
    message: 'Your saved cards and drafts are safe on this phone.',
  },
  storageRead: {
    icon: 'database-alert-outline',
    title: "Couldn't open your saved data",
    message:
      'Nothing has been changed or deleted. If this keeps happening, free up some storage and restart your phone.',
  },
} as const;

interface Props {
  failure: keyof typeof FAILURE_STATES;
  onRetry: () => void;
}

export const RecoveryScreen = ({failure, onRetry}: Props) => (
  <BrandLayout>
    <EmptyState {...FAILURE_STATES[failure]}>
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </EmptyState>
  </BrandLayout>
);
