import type {CardDraft} from '../../domain/scoutCard';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {selectTeam} from '../../store/directory/directory.selectors';
import {formatTeamTitle} from '../../utils/text';
import {DraftRow} from '../shared/DraftRow';

interface Props {
  draft: CardDraft;
}

export const ResumeDraftRow = ({draft}: Props) => {
  const navigation = useAppNavigation();
  const {id: cardId, eventKey, teamNumber} = draft;
  const team = useAppSelector(state => selectTeam(state, teamNumber));

  // Save and Back return to the team, as they did when the draft was started.
  const resumeDraft = () => {
    navigation.navigate('EventDetail', {eventKey});
    navigation.navigate('TeamProfile', {eventKey, teamNumber});
    navigation.navigate('CardEditor', {eventKey, teamNumber, cardId});
  };

  return (
    <DraftRow
      draft={draft}
      title={formatTeamTitle(team)}
      onPress={() => navigation.isFocused() && resumeDraft()}
    />
  );
};
