import {ListRow} from '../../components/ListRow';
import type {CardDraft} from '../../domain/scoutCard';
import {useEditableFields} from '../../hooks/useEditableFields';
import {formatAnswerProgress} from '../../utils/answers';
import {joinDetails} from '../../utils/text';

interface Props {
  draft: CardDraft;
  title: string;
  onPress: () => void;
}

export const DraftRow = ({draft, title, onPress}: Props) => {
  const fields = useEditableFields(draft.templateId);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        fields && formatAnswerProgress(fields, draft.values),
        'tap to finish',
      )}
      syncState="draft"
      onPress={onPress}
    />
  );
};
