import {useState} from 'react';

import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {NoticeDialog} from '../../components/NoticeDialog';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {selectLatestTemplate} from '../../store/fieldTemplates/fieldTemplates.selectors';
import {selectIsAdmin} from '../../store/workspace/workspace.selectors';

interface Props {
  eventKey: string;
  teamNumber: number;
  /** Undefined while the event is not cached. */
  season: number | undefined;
}

export const TeamActions = ({eventKey, teamNumber, season}: Props) => {
  const navigation = useAppNavigation();
  const hasTemplate = useAppSelector(selectLatestTemplate) !== undefined;
  const isAdmin = useAppSelector(selectIsAdmin);
  const [isNoTemplateDialogOpen, setNoTemplateDialogOpen] = useState(false);

  const startCard = () => {
    if (hasTemplate) {
      navigation.navigate('CardEditor', {eventKey, teamNumber});
    } else if (isAdmin) {
      navigation.navigate('FieldBuilder');
    } else {
      setNoTemplateDialogOpen(true);
    }
  };

  return (
    <>
      <BottomBar>
        {season !== undefined && (
          <Button
            label="Add photo"
            icon="camera-outline"
            variant="tonal"
            onPress={() =>
              navigation.navigate('PhotoCapture', {
                eventKey,
                teamNumber,
                season,
              })
            }
          />
        )}
        <Button label="New scout card" icon="plus" onPress={startCard} />
      </BottomBar>
      {isNoTemplateDialogOpen && (
        <NoticeDialog
          title="No scout card yet"
          message="Ask an admin to publish your team's fields, then connect once to download them."
          onClose={() => setNoTemplateDialogOpen(false)}
        />
      )}
    </>
  );
};
