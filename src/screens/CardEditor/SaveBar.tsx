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
  onSave: () => void;
}

export const SaveBar = ({
  form,
  status,
  label = 'Save',
  error,
  onSave,
}: Props) => {
  const errorCount = Object.keys(form.errors).length;
  return (
    <BottomBar error={error}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="label">
            {formatAnswerProgress(form.fields, form.values)}
          </AppText>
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
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flexShrink: 1, minWidth: '42%'},
  button: {flexGrow: 1},
});
