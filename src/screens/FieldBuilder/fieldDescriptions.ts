import type {IconName} from '../../components/Icon';
import {
  type FieldDef,
  type FieldType,
  getCounterRange,
  isChoiceType,
  RATING_RANGE,
  TEXT_MAX_LENGTH,
} from '../../domain/fieldTemplate';
import {formatCount, formatRange, joinDetails} from '../../utils/text';

interface TypeDescription {
  name: string;
  icon: IconName;
  /** What a scout enters, and what the compiled table makes of it. */
  explanation: string;
}

export const TYPE_DESCRIPTIONS: Record<FieldType, TypeDescription> = {
  counter: {
    name: 'Counter',
    icon: 'counter',
    explanation: 'A whole number. The table shows its mean and max.',
  },
  boolean: {
    name: 'Yes / no',
    icon: 'toggle-switch-outline',
    explanation: 'One tap on Yes or No. The table shows the % yes.',
  },
  single: {
    name: 'Single choice',
    icon: 'radiobox-marked',
    explanation: 'One of your options. The table shows the most common.',
  },
  multi: {
    name: 'Multi choice',
    icon: 'checkbox-multiple-outline',
    explanation: 'Any of your options. The table shows the most common.',
  },
  shortText: {
    name: 'Short text',
    icon: 'text-short',
    explanation: `One line of up to ${TEXT_MAX_LENGTH.shortText} characters. The table leaves text out.`,
  },
  longText: {
    name: 'Long text',
    icon: 'text',
    explanation: `Notes of up to ${TEXT_MAX_LENGTH.longText} characters. The table leaves text out.`,
  },
  rating: {
    name: 'Rating',
    icon: 'star-outline',
    explanation: `${RATING_RANGE.min} to ${RATING_RANGE.max} stars. The table shows the mean and max.`,
  },
};

/** For example "Counter · 0–50" or "Single choice · 3 options". */
export const formatFieldSummary = (field: FieldDef) =>
  joinDetails(
    TYPE_DESCRIPTIONS[field.type].name,
    field.type === 'counter' && formatRange(getCounterRange(field)),
    field.type === 'rating' && formatRange(RATING_RANGE),
    isChoiceType(field.type) && formatCount(field.options.length, 'option'),
  );
