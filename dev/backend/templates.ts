import {randomUUID} from 'node:crypto';

import type {FieldDef} from '../../src/domain/fieldTemplate';
import {callAs} from './accounts';
import type {Workspace} from './workspaces';

export type FieldInput = Pick<FieldDef, 'id' | 'label' | 'type'> &
  Partial<FieldDef>;

const createField = (
  {options = [], ...field}: FieldInput,
  order: number,
): FieldDef => ({
  options,
  optionIds: options.map((_option, index) => `${field.id}-${index}`),
  required: false,
  min: null,
  max: null,
  order,
  archived: false,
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
