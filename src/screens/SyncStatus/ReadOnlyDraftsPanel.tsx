import {ListPanel} from '../../components/ListPanel';
import {getActiveFields} from '../../domain/fieldTemplate';
import type {CardDraft} from '../../domain/scoutCard';
import type {TemplateDraft} from '../../domain/templateDraft';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {useEditableFields} from '../../hooks/useEditableFields';
import {storeTemplateDraft} from '../../store/fieldTemplates/templateDraft.thunks';
import {discardDraft} from '../../store/scoutCards/cardDrafts.thunks';
import {selectScoutTeamId} from '../../store/session/session.selectors';
import {formatAnswer} from '../../utils/answers';
import {ReadOnlyDraftRow} from './ReadOnlyDraftRow';

const CardDraftRow = ({draft}: {draft: CardDraft}) => {
  const dispatch = useAppDispatch();
  const fields = useEditableFields(draft.templateId) ?? [];
  return (
    <ReadOnlyDraftRow
      icon="clipboard-text-outline"
      title={`Draft card · Team ${draft.teamNumber}`}
      hint="Rejoin your old team to finish it."
      contentLines={fields.map(
        field =>
          `${field.label}: ${formatAnswer(field, draft.values[field.id]) ?? '—'}`,
      )}
      onDiscard={() => dispatch(discardDraft(draft.id))}
    />
  );
};

const TemplateDraftRow = ({draft}: {draft: TemplateDraft}) => {
  const dispatch = useAppDispatch();
  const isMember = useAppSelector(selectScoutTeamId) === draft.scoutTeamId;
  return (
    <ReadOnlyDraftRow
      icon="format-list-checks"
      title="Unpublished card fields"
      hint={
        isMember
          ? 'You need to be an admin again to publish it.'
          : 'Rejoin your old team as an admin to publish it.'
      }
      contentLines={getActiveFields(draft.fields).map(field => field.label)}
      onDiscard={() => dispatch(storeTemplateDraft(draft.scoutTeamId, null))}
    />
  );
};

interface Props {
  cards: CardDraft[];
  templates: TemplateDraft[];
}

export const ReadOnlyDraftsPanel = ({cards, templates}: Props) => (
  <ListPanel title="Drafts">
    {cards.map(draft => (
      <CardDraftRow key={draft.id} draft={draft} />
    ))}
    {templates.map(draft => (
      <TemplateDraftRow key={draft.scoutTeamId} draft={draft} />
    ))}
  </ListPanel>
);
