import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import type {TeamColors} from '../../../domain/scoutTeam';
import {radius, spacing} from '../../../theme/metrics';
import {createTeamPalette} from '../../../theme/teamPalette';

interface Props {
  teamName: string;
  teamColors: TeamColors;
}

export const ColorPreview = ({teamName, teamColors}: Props) => {
  const {primary, primaryOutline, onPrimary, accent, onAccent} =
    createTeamPalette(teamColors);
  return (
    <View
      accessible
      role="img"
      aria-label={`Preview of ${accent} on ${primary}`}
      style={[
        styles.preview,
        {backgroundColor: primary, borderColor: primaryOutline},
      ]}>
      <AppText
        variant="label"
        color={onPrimary}
        numberOfLines={1}
        style={styles.teamName}>
        {teamName}
      </AppText>
      <View style={[styles.badge, {backgroundColor: accent}]}>
        <AppText variant="secondaryLabel" color={onAccent}>
          Preview
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.tile,
    borderWidth: 1,
  },
  teamName: {flex: 1},
  badge: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
});
