import {useState} from 'react';

import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {getFieldLimitMessage} from '../../domain/templateEdits';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {selectDraftFields} from '../../store/fieldTemplates/templateDraft.selectors';

export const AddFieldButton = () => {
  const navigation = useAppNavigation();
  const limitMessage = getFieldLimitMessage(useAppSelector(selectDraftFields));
  const [wasBlocked, setBlocked] = useState(false);

  const openEditor = () => {
    setBlocked(limitMessage !== null);
    if (limitMessage === null) {
      navigation.navigate('FieldEditor', {});
    }
  };

  // Under the button, the message would be outside a fully scrolled viewport.
  return (
    <>
      {wasBlocked && limitMessage !== null && (
        <Banner tone="error" message={limitMessage} />
      )}
      <Button
        label="Add field"
        icon="plus"
        variant="tonal"
        onPress={openEditor}
      />
    </>
  );
};
