import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {colors, statusColors} from '../../../theme/colors';
import {radius, spacing} from '../../../theme/metrics';
import {ExpandableNotes} from './ExpandableNotes';

const {fill, text: textColor} = statusColors.warning;

interface Props {
  /** Nothing renders while it is empty. */
  conflictingNotes: string[];
  /** Says what to do next. */
  message: string;
  renderAction?: (notes: string) => ReactNode;
}

/** The notes that lost to a concurrent edit of the robot profile. */
export const ConflictingNotes = ({
  conflictingNotes,
  message,
  renderAction,
}: Props) =>
  conflictingNotes.length > 0 && (
    <View style={styles.container}>
      <View style={styles.header}>
        <Icon name="call-split" size={20} color={textColor} />
        <View style={styles.texts}>
          <AppText role="heading" variant="secondaryLabel" color={textColor}>
            Notes from another edit
          </AppText>
          <AppText variant="secondary" color={textColor}>
            {message}
          </AppText>
        </View>
      </View>
      {conflictingNotes.map(notes => (
        <View key={notes} style={styles.notes}>
          <ExpandableNotes notes={notes} color={colors.text} />
          {renderAction?.(notes)}
        </View>
      ))}
    </View>
  );

const styles = StyleSheet.create({
  container: {
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: fill,
  },
  header: {flexDirection: 'row', gap: spacing.sm, padding: spacing.sm},
  texts: {flex: 1},
  notes: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.tile - spacing.xs,
    backgroundColor: colors.white,
  },
});
