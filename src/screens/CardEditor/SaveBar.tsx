import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {formatAnswerProgress} from '../../utils/answers';
import {formatCount} from '../../utils/text';
import type {CardForm} from './useCardForm';

interface Props {
  form: CardForm;
  /** Shown under the progress while no field is invalid. */
  status: string;
  label?: string;
  error?: string | null;
  banner?: ReactNode;
  onSave: () => void;
}

type BarProps = Omit<Props, 'form'> & {progress: string; errorCount: number};

// Most taps change none of these props.
const MemoizedBar = memo(
  ({
    progress,
    errorCount,
    status,
    label = 'Save',
    error,
    banner,
    onSave,
  }: BarProps) => (
    <BottomBar error={error} banner={banner}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="label">{progress}</AppText>
          <AppText
            variant="secondary"
            color={errorCount > 0 ? colors.error : undefined}>
            {errorCount > 0
              ? `Check ${formatCount(errorCount, 'answer')}`
              : status}
          </AppText>
        </View>
        <Button label={label} onPress={onSave} style={styles.button} />
      </View>
    </BottomBar>
  ),
);

export const SaveBar = ({form, ...barProps}: Props) => (
  <MemoizedBar
    {...barProps}
    progress={formatAnswerProgress(form.fields, form.values)}
    errorCount={Object.keys(form.errors).length}
  />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flexShrink: 1, minWidth: '42%'},
  button: {flexGrow: 1},
});
