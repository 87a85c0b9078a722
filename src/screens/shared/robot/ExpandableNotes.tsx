import truncate from 'lodash/truncate';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {TextButton} from '../../../components/TextButton';
import {spacing} from '../../../theme/metrics';

const EXCERPT_MAX_LENGTH = 140;
const EXCERPT_MAX_LINE_COUNT = 3;

const createExcerpt = (notes: string) =>
  truncate(notes.split('\n', EXCERPT_MAX_LINE_COUNT).join('\n'), {
    length: EXCERPT_MAX_LENGTH,
    separator: /[.,]?\s+/,
    omission: '…',
  });

interface Props {
  notes: string;
  /** Emphasized, before `notes`. */
  prefix?: string;
  color?: string;
}

/** Shows an excerpt of long notes until the user asks for the rest. */
export const ExpandableNotes = ({notes, prefix, color}: Props) => {
  const [isExpanded, setExpanded] = useState(false);
  const excerpt = createExcerpt(notes);

  return (
    <View>
      <AppText selectable variant="secondary" color={color}>
        {prefix ? <AppText variant="secondaryLabel">{prefix}</AppText> : null}
        {prefix && notes ? ' · ' : null}
        {isExpanded ? notes : excerpt}
      </AppText>
      {excerpt !== notes && (
        <View style={styles.toggle}>
          <TextButton
            label={isExpanded ? 'Show less' : 'Show more'}
            color={color}
            onPress={() => setExpanded(!isExpanded)}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  toggle: {
    alignSelf: 'flex-start',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
