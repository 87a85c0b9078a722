import range from 'lodash/range';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {RATING_RANGE} from '../../domain/fieldTemplate';
import {colors} from '../../theme/colors';
import {TOUCH_TARGET_SIZE} from '../../theme/metrics';
import {usePalette} from '../../theme/PaletteProvider';
import {formatCount} from '../../utils/text';
import type {AnswerInputProps} from './answerInput';

const RATINGS = range(RATING_RANGE.min, RATING_RANGE.max + 1);

export const RatingField = ({field, answer, onSelect}: AnswerInputProps) => {
  const {primaryOutline} = usePalette();
  return (
    <View role="radiogroup" style={styles.row}>
      {RATINGS.map(rating => {
        const isFilled = typeof answer === 'number' && rating <= answer;
        return (
          <Touchable
            key={rating}
            role="radio"
            aria-label={`${field.label}: ${formatCount(rating, 'star')}`}
            aria-checked={rating === answer}
            onPress={() => onSelect(rating)}
            style={styles.star}>
            <Icon
              name={isFilled ? 'star' : 'star-outline'}
              size={42}
              color={isFilled ? primaryOutline : colors.mutedIcon}
            />
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  star: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
