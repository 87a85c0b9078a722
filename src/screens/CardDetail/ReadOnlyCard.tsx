import {Band} from '../../components/Band';
import {IconCircle} from '../../components/IconCircle';
import {ListPanel} from '../../components/ListPanel';
import {ListRow} from '../../components/ListRow';
import {Panel} from '../../components/Panel';
import {ScreenScroll} from '../../components/ScreenScroll';
import type {ScoutCard} from '../../domain/scoutCard';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {
  selectEvent,
  selectTeam,
} from '../../store/directory/directory.selectors';
import {selectQueueEntry} from '../../store/syncQueue/syncQueue.selectors';
import {
  selectAuthorName,
  selectCanModify,
} from '../../store/workspace/workspace.selectors';
import {formatDayAndTime} from '../../utils/dates';
import {formatTeamTitle} from '../../utils/text';
import {FailedEntryActions} from '../shared/FailedEntryActions';
import {SignedInLayout} from '../shared/SignedInLayout';
import {AnswerList} from './AnswerList';
import {CardActions} from './CardActions';

interface Props {
  card: ScoutCard;
}

export const ReadOnlyCard = ({card}: Props) => {
  const navigation = useAppNavigation();
  const team = useAppSelector(state => selectTeam(state, card.teamNumber));
  const event = useAppSelector(state => selectEvent(state, card.eventKey));
  const authorName = useAppSelector(state =>
    selectAuthorName(state, card.authorId),
  );
  const entry = useAppSelector(state =>
    selectQueueEntry(state, 'card', card.id),
  );
  const canModify = useAppSelector(state => selectCanModify(state, card));

  return (
    <SignedInLayout
      title={formatTeamTitle(team)}
      subtitle={event?.name ?? 'Scout card'}>
      <ScreenScroll band={<Band />}>
        <ListPanel>
          <ListRow
            leading={<IconCircle icon="clipboard-text-outline" />}
            title={authorName}
            subtitle={`Scouted ${formatDayAndTime(card.createdAt)}`}
            syncState={entry?.syncState ?? 'synced'}
          />
        </ListPanel>
        {entry?.syncState === 'failed' && (
          <Panel title="Not uploaded">
            <FailedEntryActions
              entry={entry}
              onDiscard={() => navigation.goBack()}
            />
          </Panel>
        )}
        <AnswerList card={card} />
      </ScreenScroll>
      {canModify && <CardActions card={card} />}
    </SignedInLayout>
  );
};
