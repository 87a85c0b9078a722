import type {FieldDef} from '../../domain/fieldTemplate';
import type {Answer} from '../../domain/scoutCard';

export interface AnswerInputProps {
  field: FieldDef;
  /** Undefined while the field is unanswered. */
  answer: Answer | undefined;
  /** For a change that was typed. */
  onChange: (answer: Answer | undefined) => void;
  /** For a change that was tapped; it adds haptic feedback. */
  onSelect: (answer: Answer | undefined) => void;
}
