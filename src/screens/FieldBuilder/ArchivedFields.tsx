import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {PanelSegment} from '../../components/PanelSegment';
import {showToast} from '../../components/ToastHost';
import {Touchable} from '../../components/Touchable';
import type {FieldDef} from '../../domain/fieldTemplate';
import {restoreField} from '../../domain/templateEdits';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {selectDraftFields} from '../../store/fieldTemplates/templateDraft.selectors';
import {editTemplateDraft} from '../../store/fieldTemplates/templateDraft.thunks';
import {TOUCH_TARGET_SIZE} from '../../theme/metrics';
import {ArchivedFieldRow} from './ArchivedFieldRow';
import {useTemplateAction} from './useTemplateAction';

/** Renders nothing while no field is archived. */
export const ArchivedFields = () => {
  const dispatch = useAppDispatch();
  const archivedFields = useAppSelector(selectDraftFields).filter(
    field => field.archived,
  );
  const [isExpanded, setExpanded] = useState(false);

  // A row cannot hold this state: it unmounts before a write can fail.
  const [restoredFieldId, setRestoredFieldId] = useState<string | null>(null);
  const restore = useTemplateAction(async (field: FieldDef) => {
    setRestoredFieldId(field.id);
    await dispatch(editTemplateDraft(fields => restoreField(fields, field)));
    showToast('success', 'Field restored');
  });

  if (archivedFields.length === 0) {
    return null;
  }
  const title = `Archived (${archivedFields.length})`;

  return (
    <View>
      <PanelSegment isFirst isLast={!isExpanded}>
        <Touchable
          aria-label={title}
          aria-expanded={isExpanded}
          onPress={() => setExpanded(!isExpanded)}
          style={styles.header}>
          <AppText variant="label">{title}</AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={24} />
        </Touchable>
      </PanelSegment>
      {isExpanded &&
        archivedFields.map((field, index) => (
          <PanelSegment
            key={field.id}
            isFirst={false}
            isLast={index === archivedFields.length - 1}>
            <ArchivedFieldRow
              field={field}
              error={field.id === restoredFieldId ? restore.errorMessage : null}
              onRestore={() => restore.run(field)}
            />
          </PanelSegment>
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET_SIZE,
  },
});
