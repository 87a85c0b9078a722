import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {ScreenLayout} from '../../components/ScreenLayout';
import {SyncStatusButton} from './SyncStatusButton';

interface Props {
  title: string;
  subtitle?: string;
  /** Shown after the sync badge. */
  headerAction?: ReactNode;
  children: ReactNode;
}

/** A `ScreenLayout` with the sync badge and, above the first screen, Back. */
export const SignedInLayout = ({headerAction, ...layoutProps}: Props) => {
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstScreen = useNavigationState(
    state => state.routes[0]?.key === route.key,
  );

  return (
    <ScreenLayout
      {...layoutProps}
      onBack={isFirstScreen ? undefined : () => navigation.goBack()}
      headerActions={
        <>
          <SyncStatusButton />
          {headerAction}
        </>
      }
    />
  );
};
