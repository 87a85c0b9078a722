import {Input} from '../../components/Input';
import type {AnswerInputProps} from './answerInput';

export const TextAnswerField = ({
  field,
  answer,
  onChange,
}: AnswerInputProps) => (
  <Input
    aria-label={field.label}
    value={String(answer ?? '')}
    onChangeText={onChange}
    multiline={field.type === 'longText'}
  />
);
