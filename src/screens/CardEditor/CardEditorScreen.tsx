import {useState} from 'react';

import {ScreenScroll} from '../../components/ScreenScroll';
import {useAppSelector, useAppStore} from '../../hooks/storeHooks';
import {selectTeam} from '../../store/directory/directory.selectors';
import {selectTemplate} from '../../store/fieldTemplates/fieldTemplates.selectors';
import {prepareDraft} from '../../store/scoutCards/cardDrafts.thunks';
import {selectSavedCard} from '../../store/scoutCards/scoutCards.selectors';
import type {ScreenProps} from '../../types/navigation';
import {formatTeamTitle} from '../../utils/text';
import {MissingTemplateState} from '../shared/MissingTemplateState';
import {SignedInLayout} from '../shared/SignedInLayout';
import {CardEditor} from './CardEditor';

export const CardEditorScreen = ({
  route: {params},
}: ScreenProps<'CardEditor'>) => {
  const store = useAppStore();
  const [initialDraft] = useState(() => store.dispatch(prepareDraft(params)));
  const [isEdit] = useState(() =>
    Boolean(params.cardId && selectSavedCard(store.getState(), params.cardId)),
  );
  const team = useAppSelector(state => selectTeam(state, params.teamNumber));
  const template = useAppSelector(
    state => initialDraft && selectTemplate(state, initialDraft.templateId),
  );

  return (
    <SignedInLayout
      title={formatTeamTitle(team)}
      subtitle={isEdit ? 'Edit scout card' : 'New scout card'}>
      {initialDraft && template ? (
        <CardEditor
          initialDraft={initialDraft}
          template={template}
          isEdit={isEdit}
        />
      ) : (
        <ScreenScroll>
          <MissingTemplateState />
        </ScreenScroll>
      )}
    </SignedInLayout>
  );
};
