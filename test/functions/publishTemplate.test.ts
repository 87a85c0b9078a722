import sortBy from 'lodash/sortBy';
import times from 'lodash/times';

import {expectParameterError, expectRejection} from './support/client';
import {readDocument, readWorkspaceRecords} from './support/database';
import {buildField, buildSubmission} from './support/records';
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

const buildFields = (fieldCount: number, overrides = {}) =>
  times(fieldCount, index => buildField(`Field ${index}`, overrides));

const buildChoiceField = (options: string[]) =>
  buildField('Climb', {
    type: 'single',
    options,
    optionIds: times(options.length, String),
  });

it('stores the first submission as version 1', async () => {
  const submission = buildSubmission(scoutTeamId, [
    buildChoiceField(['Low', 'High']),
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
  const field = buildField('Auto points');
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
  const sharedField = buildField('Auto points');
  await publishFields([sharedField]);

  const results = await Promise.all([
    publishFields([sharedField, buildField('Cycles', {order: 1})]),
    publishFields([sharedField, buildField('Cycles', {order: 1})], otherAdmin),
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
  const field = buildField('Auto points');
  await publishFields([field]);

  await expectRejection(
    publishFields([{...field, type: 'rating'}]),
    'FAILED_PRECONDITION',
    'fieldTypeChanged',
  );
});

it.each([
  ['100 active fields', buildFields(100)],
  ['200 fields', [...buildFields(1), ...buildFields(199, {archived: true})]],
])('rejects a merge that exceeds %s', async (_, fieldsAtLimit) => {
  await publishFields(fieldsAtLimit);

  await expectRejection(
    publishFields([buildField('Cycles')]),
    'FAILED_PRECONDITION',
    'fieldLimit',
  );
});

it("neither returns nor overwrites another workspace's template", async () => {
  const template = await publishFields(buildFields(1));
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
  ['no active field', 'fields', buildFields(1, {archived: true})],
  ['101 active fields', 'fields', buildFields(101)],
  ['an empty label', 'fields[0].label', [buildField(' ')]],
  ['a label of 61 characters', 'fields[0].label', [buildField('x'.repeat(61))]],
  ['a duplicate label', 'fields', [buildField('Climb'), buildField('climb ')]],
  ['an empty option', 'fields[0].options[1]', [buildChoiceField(['Low', ''])]],
  [
    'an option of 61 characters',
    'fields[0].options[1]',
    [buildChoiceField(['Low', 'x'.repeat(61)])],
  ],
  [
    'a duplicate option',
    'fields[0].options[1]',
    [buildChoiceField(['Low', 'low'])],
  ],
  ['1 option', 'fields[0].options', [buildChoiceField(['Low'])]],
  ['21 options', 'fields[0].options', [buildChoiceField(times(21, String))]],
  ['min above max', 'fields[0].min', [buildField('Cycles', {min: 6, max: 5})]],
  ['a null field', 'fields[0]', [null]],
])('rejects %s, naming %s', async (_, parameter, fields) => {
  await expectParameterError(publishFields(fields), parameter);
  expect(await readTemplates()).toEqual([]);
});
