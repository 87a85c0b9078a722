import {screen} from '@testing-library/react-native';
import times from 'lodash/times';

import {createField} from '../fakes/records';
import {
  addCounter,
  DRIVETRAIN,
  getActiveLabels,
  publishFields,
  startBuilder,
} from './support/fieldBuilder';
import {enterText, pressControl} from './support/renderApp';

let server;
let services;

describe('a new field', () => {
  beforeEach(async () => {
    ({server, services} = await startBuilder([DRIVETRAIN]));
    await pressControl('Add field');
    await enterText('Label', 'Endgame');
  });

  const publishNewField = async () => {
    await pressControl('Save field');
    return (await publishFields(server)).at(-1);
  };

  it.each([
    ['Yes / no', 'boolean'],
    ['Short text', 'shortText'],
    ['Long text', 'longText'],
    ['Rating', 'rating'],
  ])('can have the type %s', async (typeName, type) => {
    await pressControl(typeName, 'radio');

    expect(await publishNewField()).toMatchObject({label: 'Endgame', type});
  });

  it.each([
    ['Single choice', 'single'],
    ['Multi choice', 'multi'],
  ])('can be a %s with options', async (typeName, type) => {
    await pressControl(typeName, 'radio');
    await enterText('Option 1', 'Park');
    await enterText('Option 2', 'Low');
    await pressControl('Add option');
    await enterText('Option 3', 'High');

    expect(await publishNewField()).toMatchObject({
      type,
      options: ['Park', 'Low', 'High'],
    });
  });

  it('can be a required counter with a negative minimum', async () => {
    await pressControl('Required', 'switch');
    await enterText('Minimum', '-10');
    await enterText('Maximum', '10');

    expect(await publishNewField()).toMatchObject({
      type: 'counter',
      required: true,
      min: -10,
      max: 10,
    });
  });

  it.each([
    ['Label', ' ', 'Enter a label.'],
    ['Label', 'drivetrain', 'Another field already has this label.'],
    ['Minimum', '1000', "The minimum can't be above the maximum, 999."],
    ['Maximum', '2.5', 'Enter a whole number from -99999 to 99999.'],
  ])(
    'blocks Save for the %s "%s", and keeps it',
    async (label, text, message) => {
      await enterText(label, text);

      await pressControl('Save field');

      expect(screen.getByText(message)).toBeVisible();
      expect(screen.getByLabelText(label)).toHaveProp('value', text);
    },
  );

  it.each(['Label', 'Option 1'])(
    'names the length limit of %s before Save',
    async label => {
      await pressControl('Single choice', 'radio');

      await enterText(label, 'x'.repeat(61));

      expect(screen.getByText('Use at most 60 characters.')).toBeVisible();
    },
  );

  it('removes a message once the input is corrected', async () => {
    await enterText('Minimum', '1000');
    await pressControl('Save field');

    await enterText('Maximum', '1000');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps the input when the write fails', async () => {
    services.storage.failWrites();

    await pressControl('Save field');

    expect(screen.getByText(/^Couldn't save on this phone/)).toBeVisible();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Endgame');
  });

  it('keeps the input when Back is cancelled', async () => {
    await pressControl('Back');
    await pressControl('Cancel');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Endgame');
  });

  it('is not added when Back is confirmed', async () => {
    await pressControl('Back');
    await pressControl('Discard');

    expect(getActiveLabels()).toEqual(['Drivetrain']);
  });
});

describe('an unpublished field', () => {
  beforeEach(async () => {
    await startBuilder([]);
    await addCounter('Cycles');
    await pressControl(/^Cycles/);
  });

  it('can change its type', async () => {
    await pressControl('Rating', 'radio');
    await pressControl('Save field');

    expect(screen.getByLabelText('Cycles, Rating · 1–5')).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    await pressControl('Delete field');
    await pressControl('Delete');

    expect(screen.getByText('No fields yet')).toBeVisible();
  });
});

describe('a published field', () => {
  beforeEach(async () => {
    ({server} = await startBuilder());
    await pressControl(/^Drivetrain/);
  });

  it('offers neither another type nor Delete', () => {
    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.queryByText('Delete field')).toBeNull();
  });

  it('closes without a question while it is unchanged', async () => {
    await pressControl('Back');

    expect(screen.getByText('Version 1 · published')).toBeVisible();
  });

  it('is no change when it is saved unchanged', async () => {
    await pressControl('Save field');

    expect(screen.getByRole('button', {name: 'Publish'})).toBeDisabled();
  });

  it('stays in the template when it is archived', async () => {
    await pressControl('Archive field');
    await pressControl('Archive');

    expect((await publishFields(server))[1]).toMatchObject({
      id: DRIVETRAIN.id,
      archived: true,
    });
  });

  it("keeps each option's id through a rename and a removal", async () => {
    await enterText('Option 2', 'West coast');
    await pressControl('Remove option 1');
    await pressControl('Save field');

    expect((await publishFields(server))[1]).toMatchObject({
      options: ['West coast', 'Other'],
      optionIds: DRIVETRAIN.optionIds.slice(1),
    });
  });

  it.each([
    ['', 'Enter the option, or remove it.'],
    ['swerve', 'Another option already has this text.'],
  ])('blocks Save for the option "%s"', async (text, message) => {
    await enterText('Option 2', text);

    await pressControl('Save field');

    expect(screen.getByText(message)).toBeVisible();
  });

  it('blocks Save with one option', async () => {
    await pressControl('Remove option 3');
    await pressControl('Remove option 2');

    await pressControl('Save field');

    expect(screen.getByText('Give 2 to 20 options.')).toBeVisible();
  });
});

it('names the limit instead of adding a 21st option', async () => {
  await startBuilder([
    createField({label: 'Zone', type: 'multi', options: times(20, String)}),
  ]);
  await pressControl(/^Zone/);

  await pressControl('Add option');

  expect(screen.getByText('Give 2 to 20 options.')).toBeVisible();
  expect(screen.queryByLabelText('Option 21')).toBeNull();
});
