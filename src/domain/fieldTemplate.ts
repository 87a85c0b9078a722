import differenceBy from 'lodash/differenceBy';
import sortBy from 'lodash/sortBy';

import type {WorkspaceRecord} from './workspaceRecord';

export const FIELD_TYPES = [
  'counter',
  'boolean',
  'single',
  'multi',
  'shortText',
  'longText',
  'rating',
] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export interface FieldDef {
  id: string;
  label: string;
  type: FieldType;
  /** Empty unless `type` is a choice type. Cards store this text. */
  options: string[];
  /** Parallel to `options`; identifies an option across template versions. */
  optionIds: string[];
  required: boolean;
  /** Null selects the default bound. Only counters have bounds. */
  min: number | null;
  max: number | null;
  order: number;
  archived: boolean;
}

export interface FieldTemplate {
  id: string;
  scoutTeamId: string;
  version: number;
  publishedAt: number;
  fields: FieldDef[];
}

/** A request to publish. The server assigns the version and keeps the `id`. */
export interface TemplateSubmission extends WorkspaceRecord {
  fields: FieldDef[];
}

export const FIELD_DEFAULTS = {
  required: false,
  min: null,
  max: null,
  archived: false,
} satisfies Partial<FieldDef>;

export const DEFAULT_COUNTER_RANGE = {min: 0, max: 999};
export const RATING_RANGE = {min: 1, max: 5};
export const TEXT_MAX_LENGTH = {shortText: 120, longText: 2000};

export const isChoiceType = (type: FieldType) =>
  type === 'single' || type === 'multi';

export const getCounterRange = (field: Pick<FieldDef, 'min' | 'max'>) => ({
  min: field.min ?? DEFAULT_COUNTER_RANGE.min,
  max: field.max ?? DEFAULT_COUNTER_RANGE.max,
});

/** Returns the fields that are not archived, in display order. */
export const getActiveFields = (fields: FieldDef[]) =>
  sortBy(
    fields.filter(field => !field.archived),
    field => field.order,
  );

/** Returns the active fields of `template` that `latestTemplate` has not archived. */
export const getEditableFields = (
  template: FieldTemplate,
  latestTemplate: FieldTemplate = template,
) => {
  const archivedFields = latestTemplate.fields.filter(field => field.archived);
  return differenceBy(
    getActiveFields(template.fields),
    archivedFields,
    field => field.id,
  );
};
