import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {ConfirmDialog} from '../../components/ConfirmDialog';
import {TextButton} from '../../components/TextButton';
import {showErrorToast} from '../../components/ToastHost';
import {useAppDispatch} from '../../hooks/storeHooks';
import {discardTemplateDraft} from '../../store/fieldTemplates/templateDraft.thunks';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';

export const DiscardChangesButton = () => {
  const dispatch = useAppDispatch();
  const [isConfirming, setConfirming] = useState(false);

  const discardDraft = () => {
    setConfirming(false);
    dispatch(discardTemplateDraft()).catch(showErrorToast);
  };

  return (
    <>
      <View style={styles.button}>
        <TextButton
          label="Discard changes"
          icon="undo-variant"
          color={colors.error}
          onPress={() => setConfirming(true)}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          title="Discard unpublished changes?"
          message="New fields and edits that you haven't published will be deleted."
          confirmLabel="Discard"
          onConfirm={discardDraft}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {alignItems: 'center', paddingVertical: spacing.lg},
});
