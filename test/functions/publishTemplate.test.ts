import sortBy from 'lodash/sortBy';
import times from 'lodash/times';

import {createField} from '../fakes/records';
import {buildSubmission} from '../support/emulatorRecords';
import {expectParameterError, expectRejection} from './support/client';
import {readDocument, readWorkspaceRecords} from './support/database';
import {createWorkspace} from './support/workspace';

let scoutTeamId: string;
let admin;
let addAdmin;

beforeEach(async () => {
  ({scoutTeamId, admin, addAdmin} = await createWorkspace());
});

const publishFields = (fields, caller = admin) =>
  caller.call('publishTemplate', buildSubmission(scoutTeamId, fields));

const readTemplates = () => readWorkspaceRecords('fieldTemplates', scoutTeamId);

const createFields = (fieldCount: number, overrides = {}) =>
  times(fieldCount, index =>
    createField({label: `Field ${index}`, ...overrides}),
  );

const createChoiceField = (options: string[]) =>
  createField({
    label: 'Climb',
    type: 'single',
    options,
    optionIds: times(options.length, String),
  });

it('stores the first submission as version 1', async () => {
  const submission = buildSubmission(scoutTeamId, [
    createChoiceField(['Low', 'High']),
  ]);

  const template = await admin.call('publishTemplate', submission);

  expect(template).toEqual({
    id: submission.id,
    scoutTeamId,
    version: 1,
    publishedAt: expect.any(Number),
    fields: submission.fields,
  });
  expect(await readTemplates()).toEqual([template]);
});

it('creates no version on a replay', async () => {
  const submission = buildSubmission(scoutTeamId);
  const template = await admin.call('publishTemplate', submission);

  expect(await admin.call('publishTemplate', submission)).toEqual(template);
  expect(await readTemplates()).toEqual([template]);
});

it('renames a field in version 2 and keeps version 1', async () => {
  const field = createField({label: 'Auto points'});
  const renamedField = {...field, label: 'Autonomous points'};
  const firstTemplate = await publishFields([field]);

  expect(await publishFields([renamedField])).toMatchObject({
    version: 2,
    fields: [renamedField],
  });
  expect(await readTemplates()).toContainEqual(firstTemplate);
});

it('gives concurrent publishes consecutive versions and loses no field', async () => {
  const otherAdmin = await addAdmin();
  const sharedField = createField({label: 'Auto points'});
  await publishFields([sharedField]);

  const results = await Promise.all([
    publishFields([sharedField, createField({label: 'Cycles', order: 1})]),
    publishFields(
      [sharedField, createField({label: 'Cycles', order: 1})],
      otherAdmin,
    ),
  ]);

  expect(sortBy(results, 'version')).toMatchObject([
    {version: 2, fields: [{label: 'Auto points'}, {label: 'Cycles'}]},
    {
      version: 3,
      fields: [
        {label: 'Auto points'},
        {label: 'Cycles'},
        {label: 'Cycles (2)'},
      ],
    },
  ]);
});

it("rejects a change of a published field's type", async () => {
  const field = createField({label: 'Auto points'});
  await publishFields([field]);

  await expectRejection(
    publishFields([{...field, type: 'rating'}]),
    'FAILED_PRECONDITION',
    'fieldTypeChanged',
  );
});

it.each([
  ['100 active fields', createFields(100)],
  ['200 fields', [...createFields(1), ...createFields(199, {archived: true})]],
])('rejects a merge that exceeds %s', async (_, fieldsAtLimit) => {
  await publishFields(fieldsAtLimit);

  await expectRejection(
    publishFields([createField({label: 'Cycles'})]),
    'FAILED_PRECONDITION',
    'fieldLimit',
  );
});

it("neither returns nor overwrites another workspace's template", async () => {
  const template = await publishFields(createFields(1));
  const otherWorkspace = await createWorkspace();
  const submission = {
    ...buildSubmission(otherWorkspace.scoutTeamId),
    id: template.id,
  };

  await expectParameterError(
    otherWorkspace.admin.call('publishTemplate', submission),
    'id',
  );
  expect(await readDocument(`fieldTemplates/${template.id}`)).toEqual(template);
});

it.each([
  ['no active field', 'fields', createFields(1, {archived: true})],
  ['101 active fields', 'fields', createFields(101)],
  ['an empty label', 'fields[0].label', [createField({label: ' '})]],
  [
    'a label of 61 characters',
    'fields[0].label',
    [createField({label: 'x'.repeat(61)})],
  ],
  [
    'a duplicate label',
    'fields',
    [createField({label: 'Climb'}), createField({label: 'climb '})],
  ],
  ['an empty option', 'fields[0].options[1]', [createChoiceField(['Low', ''])]],
  [
    'an option of 61 characters',
    'fields[0].options[1]',
    [createChoiceField(['Low', 'x'.repeat(61)])],
  ],
  [
    'a duplicate option',
    'fields[0].options[1]',
    [createChoiceField(['Low', 'low'])],
  ],
  ['1 option', 'fields[0].options', [createChoiceField(['Low'])]],
  ['21 options', 'fields[0].options', [createChoiceField(times(21, String))]],
  [
    'min above max',
    'fields[0].min',
    [createField({label: 'Cycles', min: 6, max: 5})],
  ],
  ['a null field', 'fields[0]', [null]],
])('rejects %s, naming %s', async (_, parameter, fields) => {
  await expectParameterError(publishFields(fields), parameter);
  expect(await readTemplates()).toEqual([]);
});
