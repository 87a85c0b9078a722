import {useState} from 'react';

import {ScreenScroll} from '../../components/ScreenScroll';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {selectTeam} from '../../store/directory/directory.selectors';
import {selectTemplate} from '../../store/fieldTemplates/fieldTemplates.selectors';
import {prepareDraft} from '../../store/scoutCards/cardDrafts.thunks';
import type {ScreenProps} from '../../types/navigation';
import {formatTeamTitle} from '../../utils/text';
import {MissingTemplateState} from '../shared/MissingTemplateState';
import {SignedInLayout} from '../shared/SignedInLayout';
import {CardEditor} from './CardEditor';

export const CardEditorScreen = ({
  route: {params},
}: ScreenProps<'CardEditor'>) => {
  const dispatch = useAppDispatch();
  const [initialDraft] = useState(() => dispatch(prepareDraft(params)));
  const isEdit = typeof initialDraft?.baseUpdatedAt === 'number';
  const team = useAppSelector(state => selectTeam(state, params.teamNumber));
  const template = useAppSelector(
    state => initialDraft && selectTemplate(state, initialDraft.templateId),
  );

  return (
    <SignedInLayout
      title={formatTeamTitle(team)}
      subtitle={isEdit ? 'Edit scout card' : 'New scout card'}>
      {initialDraft && template ? (
        <CardEditor initialDraft={initialDraft} template={template} />
      ) : (
        <ScreenScroll>
          <MissingTemplateState />
        </ScreenScroll>
      )}
    </SignedInLayout>
  );
};
