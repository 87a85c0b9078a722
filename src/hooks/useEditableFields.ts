import {useMemo} from 'react';

import {getEditableFields} from '../domain/fieldTemplate';
import {
  selectLatestTemplate,
  selectTemplate,
} from '../store/fieldTemplates/fieldTemplates.selectors';
import {useAppSelector} from './storeHooks';

/** Returns undefined when the template is not on this device. */
export const useEditableFields = (templateId: string) => {
  const template = useAppSelector(state => selectTemplate(state, templateId));
  const latestTemplate = useAppSelector(selectLatestTemplate);
  return useMemo(
    () => template && getEditableFields(template, latestTemplate),
    [template, latestTemplate],
  );
};
