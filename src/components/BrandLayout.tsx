import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {DEFAULT_TEAM_COLORS} from '../domain/scoutTeam';
import {colors} from '../theme/colors';
import {radius, spacing} from '../theme/metrics';
import {PaletteProvider} from '../theme/PaletteProvider';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {KeyboardScrollView} from './KeyboardScrollView';

// On a shorter screen, the full brand pushes the main action out of view.
const FULL_BRAND_MIN_WINDOW_HEIGHT = 640;

const Brand = () => {
  const {height, fontScale} = useWindowDimensions();
  const isCompact = height / fontScale < FULL_BRAND_MIN_WINDOW_HEIGHT;
  return (
    <View style={isCompact ? styles.compactBrand : styles.brand}>
      <View style={[styles.logo, isCompact && styles.compactLogo]}>
        <Icon name="robot-industrial" size={isCompact ? 32 : 56} />
      </View>
      <AppText role="heading" variant="display" color={colors.white}>
        Pitcard
      </AppText>
      {!isCompact && (
        <AppText color={colors.white} align="center">
          Scout every robot, signal or not.
        </AppText>
      )}
    </View>
  );
};

interface Props {
  children?: ReactNode;
}

/** The frame of every screen outside a workspace, always in Pitcard's own colours. */
export const BrandLayout = ({children}: Props) => (
  <PaletteProvider {...DEFAULT_TEAM_COLORS}>
    <SafeAreaView style={styles.screen}>
      <KeyboardScrollView contentContainerStyle={styles.content}>
        <Brand />
        {children}
      </KeyboardScrollView>
    </SafeAreaView>
  </PaletteProvider>
);

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: DEFAULT_TEAM_COLORS.primaryColor},
  content: {flexGrow: 1, justifyContent: 'center', padding: spacing.lg},
  brand: {
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xxl + spacing.md,
  },
  compactBrand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    marginBottom: spacing.lg,
  },
  logo: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.panel,
    borderBottomRightRadius: spacing.sm,
    backgroundColor: DEFAULT_TEAM_COLORS.accentColor,
  },
  compactLogo: {
    width: 48,
    height: 48,
    marginBottom: 0,
    borderRadius: radius.tile,
    borderBottomRightRadius: spacing.xs,
  },
});
