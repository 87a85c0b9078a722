import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors} from '../theme/colors';
import {radius, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {HeaderIconButton} from './HeaderIconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  headerActions?: ReactNode;
}

export const ScreenHeader = ({
  title,
  subtitle,
  onBack,
  headerActions,
}: ScreenHeaderProps) => (
  <View
    style={[styles.header, {paddingTop: useSafeAreaInsets().top + spacing.md}]}>
    {onBack && (
      <HeaderIconButton
        icon="chevron-left"
        label="Back"
        edge="leading"
        onPress={onBack}
      />
    )}
    <View style={styles.titles}>
      <AppText
        role="heading"
        variant="title"
        color={colors.white}
        numberOfLines={2}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText
          variant="secondary"
          color={colors.headerSecondaryText}
          numberOfLines={2}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
    {headerActions}
  </View>
);

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: colors.header,
  },
  titles: {flex: 1, marginRight: spacing.sm},
});
