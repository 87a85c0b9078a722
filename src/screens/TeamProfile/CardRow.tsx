import {memo} from 'react';

import {ListRow} from '../../components/ListRow';
import type {ScoutCard} from '../../domain/scoutCard';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useEditableFields} from '../../hooks/useEditableFields';
import {selectSyncState} from '../../store/syncQueue/syncQueue.selectors';
import {selectAuthorName} from '../../store/workspace/workspace.selectors';
import {formatAnswerSummary} from '../../utils/answers';
import {formatTimestamp} from '../../utils/dates';
import {joinDetails} from '../../utils/text';

interface Props {
  card: ScoutCard;
}

export const CardRow = memo(({card}: Props) => {
  const navigation = useAppNavigation();
  const authorName = useAppSelector(state =>
    selectAuthorName(state, card.authorId),
  );
  const syncState = useAppSelector(state =>
    selectSyncState(state, 'card', card.id),
  );
  const fields = useEditableFields(card.templateId);

  return (
    <ListRow
      title={joinDetails(authorName, formatTimestamp(card.createdAt))}
      subtitle={fields && formatAnswerSummary(fields, card.values)}
      syncState={syncState}
      onPress={() => navigation.navigate('CardDetail', {cardId: card.id})}
    />
  );
});
