import {StyleSheet} from 'react-native';

import {Touchable} from '../../components/Touchable';
import {colors} from '../../theme/colors';
import {usePalette} from '../../theme/PaletteProvider';
import {formatOptions} from '../../utils/statsText';
import {canFitOptions, type Column, OPTION_LINE_COUNT} from './tableLayout';
import {TableText} from './TableText';

interface Props {
  options: string[];
  column: Column;
  fontScale: number;
  onShowAll: () => void;
}

export const ChoiceFigure = ({
  options,
  column,
  fontScale,
  onShowAll,
}: Props) => {
  const {primaryText} = usePalette();
  const text = formatOptions(options);

  if (canFitOptions(text, column, fontScale)) {
    return (
      <TableText
        variant="secondary"
        color={colors.text}
        numberOfLines={OPTION_LINE_COUNT}>
        {text}
      </TableText>
    );
  }
  const linkLabel =
    options.length > 1 ? `Show all ${options.length} tied` : 'Show in full';
  return (
    <Touchable
      role="link"
      aria-label={`${column.label}: ${linkLabel}`}
      onPress={onShowAll}
      style={styles.link}>
      <TableText variant="secondary" color={colors.text}>
        {text}
      </TableText>
      <TableText variant="captionLabel" color={primaryText}>
        {linkLabel}
      </TableText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {flex: 1, justifyContent: 'center'},
});
