import {StyleSheet, View} from 'react-native';

import {IconCircle} from '../../components/IconCircle';
import {InlineError} from '../../components/InlineError';
import {ListRow} from '../../components/ListRow';
import {TextButton} from '../../components/TextButton';
import type {FieldDef} from '../../domain/fieldTemplate';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {spacing} from '../../theme/metrics';
import {formatFieldSummary, TYPE_DESCRIPTIONS} from './fieldDescriptions';

interface Props {
  field: FieldDef;
  /** Why Restore failed. */
  error: string | null;
  onRestore: () => void;
}

export const ArchivedFieldRow = ({field, error, onRestore}: Props) => {
  const navigation = useAppNavigation();
  const summary = formatFieldSummary(field);

  return (
    <>
      <ListRow
        title={field.label}
        subtitle={summary}
        accessibilityLabel={`${field.label}, archived, ${summary}`}
        leading={
          <IconCircle
            icon={TYPE_DESCRIPTIONS[field.type].icon}
            tone="neutral"
          />
        }
        action={
          <View style={styles.action}>
            <TextButton
              label="Restore"
              accessibilityLabel={`Restore ${field.label}`}
              onPress={onRestore}
            />
          </View>
        }
        onPress={() => navigation.navigate('FieldEditor', {fieldId: field.id})}
      />
      {error ? (
        <View style={styles.error}>
          <InlineError message={error} />
        </View>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  action: {paddingHorizontal: spacing.sm},
  error: {paddingBottom: spacing.md},
});
