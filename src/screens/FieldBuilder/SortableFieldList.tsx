import {useCallback} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import type {default as Animated, AnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import {Panel} from '../../components/Panel';
import {showErrorToast} from '../../components/ToastHost';
import type {FieldDef} from '../../domain/fieldTemplate';
import {moveField} from '../../domain/templateEdits';
import {useAppDispatch} from '../../hooks/storeHooks';
import {useServices} from '../../hooks/useServices';
import {editTemplateDraft} from '../../store/fieldTemplates/templateDraft.thunks';
import {spacing} from '../../theme/metrics';
import {FieldRow} from './FieldRow';

interface Props {
  /** The active fields, in display order. */
  fields: FieldDef[];
  /** Scrolls while a field is dragged near its top or bottom. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export const SortableFieldList = ({fields, scrollRef}: Props) => {
  const dispatch = useAppDispatch();
  const {haptics} = useServices();

  const saveMove = useCallback(
    (fieldId: string, toIndex: number) => {
      dispatch(
        editTemplateDraft(draftFields =>
          moveField(draftFields, fieldId, toIndex),
        ),
      ).then(
        () =>
          AccessibilityInfo.announceForAccessibility(
            `Moved to position ${toIndex + 1}`,
          ),
        showErrorToast,
      );
    },
    [dispatch],
  );

  return (
    <Panel style={styles.panel}>
      <Sortable.Grid
        data={fields}
        renderItem={({item, index}) => (
          <FieldRow
            field={item}
            index={index}
            isLast={index === fields.length - 1}
            onMove={saveMove}
          />
        )}
        scrollableRef={scrollRef}
        customHandle
        // Only the handle drags, so no long press has to tell a drag from a scroll.
        dragActivationDelay={0}
        dragActivationFailOffset={spacing.xl}
        overDrag="vertical"
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        activeItemShadowOpacity={0}
        inactiveItemOpacity={1}
        onDragStart={() => haptics.playSelection()}
        onOrderChange={() => haptics.playSelection()}
        onDragEnd={({key, fromIndex, toIndex}) =>
          toIndex !== fromIndex && saveMove(key, toIndex)
        }
      />
    </Panel>
  );
};

const styles = StyleSheet.create({
  // `zIndex` keeps a dragged row above the controls under the list.
  panel: {zIndex: 1, paddingHorizontal: 0, paddingVertical: spacing.xs},
});
