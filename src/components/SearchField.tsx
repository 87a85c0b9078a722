import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Input} from './Input';

interface Props {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  /** A control beside the input. */
  filter?: ReactNode;
}

export const SearchField = ({
  placeholder,
  value,
  onChangeText,
  filter,
}: Props) => (
  <View style={styles.row}>
    <View style={styles.input}>
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        leading={<Icon name="magnify" color={colors.secondaryText} />}
        trailing={
          value !== '' && (
            <IconButton
              icon="close"
              iconSize={20}
              label="Clear search"
              color={colors.secondaryText}
              onPress={() => onChangeText('')}
            />
          )
        }
      />
    </View>
    {filter}
  </View>
);

const styles = StyleSheet.create({
  // On a narrow screen the filter moves below the input.
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  input: {flexGrow: 1, flexBasis: 216},
});
