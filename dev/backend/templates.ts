import {randomUUID} from 'node:crypto';

import {FIELD_DEFAULTS, type FieldDef} from '../../src/domain/fieldTemplate';
import {callAs} from './accounts';
import type {Workspace} from './workspaces';

export type FieldInput = Pick<FieldDef, 'id' | 'label' | 'type'> &
  Partial<FieldDef>;

const createField = (
  {options = [], ...field}: FieldInput,
  order: number,
): FieldDef => ({
  ...FIELD_DEFAULTS,
  options,
  optionIds: options.map((_option, index) => `${field.id}-${index}`),
  order,
  ...field,
});

/** Publishes the workspace's next template version. */
export const publishTemplate = (
  {scoutTeamId, admin}: Workspace,
  fields: FieldInput[],
) =>
  callAs(admin, 'publishTemplate', {
    id: randomUUID(),
    scoutTeamId,
    fields: fields.map(createField),
    updatedAt: Date.now(),
  });
