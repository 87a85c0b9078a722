import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {FieldLabel} from '../../components/FieldLabel';
import {InlineError} from '../../components/InlineError';
import {Input, SIGNED_NUMBER_KEYBOARD} from '../../components/Input';
import {Panel} from '../../components/Panel';
import {DEFAULT_COUNTER_RANGE} from '../../domain/fieldTemplate';
import {spacing} from '../../theme/metrics';
import {formatRange} from '../../utils/text';
import type {FieldForm} from './useFieldForm';

const BOUNDS = [
  {path: 'min', label: 'Minimum'},
  {path: 'max', label: 'Maximum'},
] as const;

interface Props {
  form: FieldForm;
}

export const RangePanel = ({form}: Props) => (
  <Panel>
    <View style={styles.row}>
      {BOUNDS.map(({path, label}) => (
        <View key={path} style={styles.bound}>
          <FieldLabel label={label} />
          <Input
            ref={form.createInputRef(path)}
            aria-label={label}
            value={form.values[path]}
            isInvalid={form.errors[path] !== undefined}
            onChangeText={text => form.changeValues({[path]: text})}
            placeholder={String(DEFAULT_COUNTER_RANGE[path])}
            keyboardType={SIGNED_NUMBER_KEYBOARD}
            autoCorrect={false}
            returnKeyType="done"
          />
        </View>
      ))}
    </View>
    <InlineError message={form.errors.min ?? form.errors.max} />
    <AppText variant="secondary">
      Leave blank for {formatRange(DEFAULT_COUNTER_RANGE)}. Negative numbers
      work too.
    </AppText>
  </Panel>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  bound: {flex: 1, gap: spacing.sm},
});
