import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {IconCircle} from '../../../components/IconCircle';
import {radius} from '../../../theme/metrics';
import {usePalette} from '../../../theme/PaletteProvider';

const SIZES = {
  small: {diameter: 40, textVariant: 'secondaryLabel'},
  large: {diameter: 72, textVariant: 'figure'},
} as const;

// Destructuring reads a whole code point, where an index would split an emoji.
const getInitials = (name: string) =>
  name
    .split(/\s+/, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();

interface Props {
  displayName: string;
  size: keyof typeof SIZES;
}

/** Hidden from screen readers: the name is always shown beside it. */
export const Avatar = ({displayName, size}: Props) => {
  const {primaryTint, primaryText} = usePalette();
  const {diameter, textVariant} = SIZES[size];

  if (!displayName) {
    return <IconCircle icon="account-outline" size={diameter} />;
  }
  return (
    <View
      aria-hidden
      style={[styles.avatar, {width: diameter, backgroundColor: primaryTint}]}>
      <AppText
        variant={textVariant}
        color={primaryText}
        allowFontScaling={false}>
        {getInitials(displayName)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
