import {colors} from '../theme/colors';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Input} from './Input';

interface Props {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export const SearchField = ({placeholder, value, onChangeText}: Props) => (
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
);
