import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../theme/metrics';

/** Ends scrolling content clear of the home indicator. */
export const BottomInset = () => (
  <View style={{height: useSafeAreaInsets().bottom + spacing.md}} />
);
