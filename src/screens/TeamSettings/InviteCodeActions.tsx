import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {showErrorToast} from '../../components/ToastHost';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';
import {spacing} from '../../theme/metrics';
import {ActionDialog} from '../shared/account/ActionDialog';
import {OfflineBanner} from '../shared/account/OfflineBanner';

interface Props {
  teamName: string;
  code: string;
  onRegenerate: () => Promise<void>;
}

export const InviteCodeActions = ({teamName, code, onRegenerate}: Props) => {
  const {sharing} = useServices();
  const [isConfirming, setConfirming] = useState(false);
  const share = useAsyncAction(() =>
    sharing
      .shareText(`Join ${teamName} on Pitcard with the invite code ${code}`)
      .catch(showErrorToast),
  );

  return (
    <View style={styles.buttons}>
      <Button
        label="Share"
        accessibilityLabel="Share invite code"
        icon="share-variant-outline"
        variant="accent"
        onPress={share.run}
      />
      <Button
        label="Regenerate"
        accessibilityLabel="Regenerate invite code"
        variant="band"
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ActionDialog
          title="Regenerate the invite code?"
          message={`${code} stops working at once. Everyone who has already joined stays in the team.`}
          confirmLabel="Get a new code"
          onConfirm={onRegenerate}
          onClose={() => setConfirming(false)}>
          <OfflineBanner />
        </ActionDialog>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
