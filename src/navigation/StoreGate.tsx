import type {ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {Provider as StoreProvider} from 'react-redux';

import {BrandLayout} from '../components/BrandLayout';
import {useAppRuntime} from '../hooks/useAppRuntime';
import {useServices} from '../hooks/useServices';
import {RecoveryScreen} from '../screens/Recovery/RecoveryScreen';

interface Props {
  children: ReactNode;
}

const renderRecoveryScreen = ({resetErrorBoundary}: FallbackProps) => (
  <RecoveryScreen failure="uncaughtError" onRetry={resetErrorBoundary} />
);

/** Renders `children` once the store is open. Storage and sync outlive their errors. */
export const StoreGate = ({children}: Props) => {
  const services = useServices();
  const {runtime, hasOpenFailed, retryOpen} = useAppRuntime(services);

  if (hasOpenFailed) {
    return <RecoveryScreen failure="storageRead" onRetry={retryOpen} />;
  }
  if (!runtime) {
    return <BrandLayout />;
  }
  return (
    <StoreProvider store={runtime.store}>
      <ErrorBoundary
        fallbackRender={renderRecoveryScreen}
        onError={error => services.crashReporter.reportUncaughtError(error)}>
        {children}
      </ErrorBoundary>
    </StoreProvider>
  );
};
