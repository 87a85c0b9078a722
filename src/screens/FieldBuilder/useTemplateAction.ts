import {useState} from 'react';
import {ValidationError} from 'yup';

import {useAppSelector} from '../../hooks/storeHooks';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {selectTemplateDraft} from '../../store/fieldTemplates/templateDraft.selectors';

/**
 * `useAsyncAction` for the template draft. `errorMessage` also names a broken
 * constraint, and lasts until the next edit, which may have corrected it.
 */
export const useTemplateAction = <Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) => {
  const draft = useAppSelector(selectTemplateDraft);
  const [attemptedDraft, setAttemptedDraft] = useState(draft);
  const {run, isRunning, error, errorMessage} = useAsyncAction(
    (...args: Args) => {
      setAttemptedDraft(draft);
      return action(...args);
    },
  );
  const message =
    error instanceof ValidationError ? error.message : errorMessage;

  return {
    run,
    isRunning,
    errorMessage: draft === attemptedDraft ? message : null,
  };
};
