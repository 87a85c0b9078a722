import orderBy from 'lodash/orderBy';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppDialog} from '../../components/AppDialog';
import {AppText} from '../../components/AppText';
import {ChoiceChip} from '../../components/ChoiceChip';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {colors} from '../../theme/colors';
import {radius, spacing, TOUCH_TARGET_SIZE} from '../../theme/metrics';

interface Props {
  season: number;
  seasons: number[];
  onChange: (season: number) => void;
}

export const SeasonSelector = ({season, seasons, onChange}: Props) => {
  const [isOpen, setOpen] = useState(false);

  const selectSeason = (selectedSeason: number) => {
    setOpen(false);
    onChange(selectedSeason);
  };

  return (
    <>
      <Touchable
        aria-label={`Season ${season}`}
        aria-expanded={isOpen}
        onPress={() => setOpen(true)}
        style={styles.button}>
        <AppText variant="label">{season}</AppText>
        <Icon name="chevron-down" size={20} />
      </Touchable>
      {isOpen && (
        <AppDialog title="Season" onDismiss={() => setOpen(false)}>
          <View role="radiogroup" style={styles.options}>
            {orderBy(seasons, undefined, 'desc').map(option => (
              <ChoiceChip
                key={option}
                role="radio"
                label={String(option)}
                isSelected={option === season}
                onPress={() => selectSeason(option)}
              />
            ))}
          </View>
        </AppDialog>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.white,
  },
  options: {gap: spacing.sm},
});
