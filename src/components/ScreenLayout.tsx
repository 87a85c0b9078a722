import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors} from '../theme/colors';
import {radius} from '../theme/metrics';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

interface Props extends ScreenHeaderProps {
  /** Usually a `ScreenScroll` or a `ScreenList`, and then a `BottomBar`. */
  children: ReactNode;
}

/** The body starts `radius.header` behind the header, to fill its rounded corners. */
export const ScreenLayout = ({children, ...headerProps}: Props) => (
  <View style={styles.screen}>
    <ScreenHeader {...headerProps} />
    <View style={styles.body}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1, marginTop: -radius.header},
});
