import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {DEFAULT_TEAM_COLORS} from '../domain/scoutTeam';
import {colors} from '../theme/colors';
import {radius, spacing} from '../theme/metrics';
import {PaletteProvider} from '../theme/PaletteProvider';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {KeyboardScrollView} from './KeyboardScrollView';

interface Props {
  children?: ReactNode;
}

/** The frame of every screen outside a workspace, always in Pitcard's own colours. */
export const BrandLayout = ({children}: Props) => (
  <PaletteProvider {...DEFAULT_TEAM_COLORS}>
    <SafeAreaView style={styles.screen}>
      <KeyboardScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <View style={styles.logo}>
            <Icon name="robot-industrial" size={56} />
          </View>
          <AppText role="heading" variant="display" color={colors.white}>
            Pitcard
          </AppText>
          <AppText color={colors.white} align="center">
            Scout every robot, signal or not.
          </AppText>
        </View>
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
});
