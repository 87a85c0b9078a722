import {type CallableName, callableSchemas} from '../../src/domain/callables';
import {
  buildCard,
  buildColorsChange,
  buildFollowedEvent,
  buildPhoto,
  buildRobotEdit,
  buildSubmission,
  buildTeamInput,
  buildTombstone,
} from '../support/emulatorRecords';
import {
  callFunction,
  createCaller,
  createEmail,
  expectParameterError,
  expectRejection,
} from './support/client';
import {readDocument, writeRecords} from './support/database';
import {
  createWorkspace,
  readAllWorkspaceDocuments,
  writeChunk,
} from './support/workspace';

const CALLABLES = Object.keys(callableSchemas) as CallableName[];
const PUBLIC_CALLABLES: CallableName[] = [
  'requestSignInCode',
  'verifySignInCode',
];
const ADMIN_CALLABLES: CallableName[] = [
  'removeMember',
  'setMemberRole',
  'regenerateInviteCode',
  'updateTeamColors',
  'publishTemplate',
  'updateScoutCardAsAdmin',
];
const MEMBER_CALLABLES: CallableName[] = [
  'setEventFollowed',
  'saveRobotProfile',
  'savePhoto',
  'deletePhoto',
];

const OVERSIZED_VALUES = {number: 1e16, string: 'x'.repeat(2001)};

let admin;
let scout;
let otherWorkspaceAdmin;
let validInputs: Record<CallableName, object>;
let readState: () => Promise<unknown>;
let initialState: unknown;

beforeAll(async () => {
  const workspace = await createWorkspace();
  const {scoutTeamId, inviteCode} = workspace;
  admin = workspace.admin;
  scout = await workspace.addScout();
  otherWorkspaceAdmin = (await createWorkspace()).admin;

  const card = buildCard(scoutTeamId, scout.id);
  const photo = buildPhoto(scoutTeamId, admin.id);
  await writeRecords('scoutCards', [card]);
  await writeChunk(photo);

  validInputs = {
    requestSignInCode: {email: createEmail()},
    verifySignInCode: {email: createEmail(), code: '123456'},
    updateDisplayName: {displayName: 'Katherine'},
    deleteAccount: {deleteWorkspace: false},
    createScoutTeam: buildTeamInput(),
    joinScoutTeam: {displayName: 'Katherine', inviteCode},
    leaveScoutTeam: {scoutTeamId},
    removeMember: {scoutTeamId, userId: scout.id},
    setMemberRole: {scoutTeamId, userId: scout.id, role: 'admin'},
    regenerateInviteCode: {scoutTeamId},
    updateTeamColors: buildColorsChange(scoutTeamId),
    setEventFollowed: buildFollowedEvent(scoutTeamId),
    publishTemplate: buildSubmission(scoutTeamId),
    updateScoutCardAsAdmin: buildTombstone(card),
    saveRobotProfile: buildRobotEdit(scoutTeamId),
    savePhoto: photo,
    deletePhoto: buildTombstone(photo),
  };
  readState = () =>
    Promise.all([
      readAllWorkspaceDocuments(scoutTeamId),
      readDocument(`users/${admin.id}`),
    ]);
  initialState = await readState();
});

const expectNoWrite = async () =>
  expect(await readState()).toEqual(initialState);

it.each(CALLABLES.filter(name => !PUBLIC_CALLABLES.includes(name)))(
  '%s rejects a signed-out caller',
  async name => {
    await expect(callFunction(name, validInputs[name])).rejects.toMatchObject({
      status: 'UNAUTHENTICATED',
    });
    await expectNoWrite();
  },
);

it.each([...ADMIN_CALLABLES, ...MEMBER_CALLABLES])(
  "%s rejects another workspace's admin",
  async name => {
    await expectRejection(
      otherWorkspaceAdmin.call(name, validInputs[name]),
      'PERMISSION_DENIED',
      'notMember',
    );
    await expectNoWrite();
  },
);

it.each(ADMIN_CALLABLES)('%s rejects a scout', async name => {
  await expectRejection(
    scout.call(name, validInputs[name]),
    'PERMISSION_DENIED',
    'notAdmin',
  );
  await expectNoWrite();
});

describe.each([
  {
    defect: 'missing',
    isApplicable: (_parameter, schema) => !schema.describe().optional,
    getInvalidValue: () => undefined,
  },
  {
    defect: 'mistyped',
    isApplicable: () => true,
    getInvalidValue: value =>
      typeof value === 'string' ? 123456 : JSON.stringify(value),
  },
  {
    defect: 'oversized',
    isApplicable: () => true,
    getInvalidValue: value =>
      OVERSIZED_VALUES[typeof value] ?? Array(201).fill(value?.[0] ?? 'x'),
  },
  {
    defect: 'a path',
    isApplicable: parameter => /^id$|Id$|Key$|Code$/.test(parameter),
    getInvalidValue: () => 'a/b/cd',
  },
])('a parameter that is $defect', ({isApplicable, getInvalidValue}) => {
  const getParameters = (name: CallableName) =>
    Object.keys(callableSchemas[name].fields).filter(parameter =>
      isApplicable(parameter, callableSchemas[name].fields[parameter]),
    );

  it.each(CALLABLES.filter(name => getParameters(name).length > 0))(
    'is named in the error of %s',
    async name => {
      const input = validInputs[name];
      for (const parameter of getParameters(name)) {
        const invalidInput = {
          ...input,
          [parameter]: getInvalidValue(input[parameter]),
        };
        await expectParameterError(admin.call(name, invalidInput), parameter);
      }
      await expectNoWrite();
    },
  );
});

it.each([['text'], [7], [[]]])(
  'rejects the input %j, which is not an object',
  async input => {
    await expectParameterError(admin.call('updateDisplayName', input), 'data');
  },
);

it('rejects a parameter named after a key of Object.prototype', async () => {
  const input = {...validInputs.updateDisplayName, constructor: 'text'};

  await expectParameterError(admin.call('updateDisplayName', input), 'data');
});

it('does not store an unknown parameter', async () => {
  const caller = await createCaller();
  const input = buildTeamInput({plan: 'paid'});

  await caller.call('createScoutTeam', input);

  const scoutTeam = await readDocument(`scoutTeams/${input.scoutTeamId}`);
  expect(scoutTeam).not.toHaveProperty('plan');
});
