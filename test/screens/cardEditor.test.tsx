import {fireEvent, screen} from '@testing-library/react-native';

import {createField} from '../fakes/records';
import {FIELDS, startNewCard} from './support/cardEditor';
import {
  advanceTime,
  applyChange,
  enterText,
  pressControl,
} from './support/renderApp';

const POINTS_MESSAGE = 'Enter a whole number from 0 to 50.';

let server;
let services;

beforeEach(async () => {
  ({server, services} = await startNewCard());
});

describe('answers', () => {
  it('uploads an answer of each of the seven types', async () => {
    await pressControl('Increase Auto points');
    await pressControl('Can climb: No', 'radio');
    await pressControl('Drivetrain: Tank', 'radio');
    await pressControl('Scores from: Far', 'checkbox');
    await pressControl('Scores from: Close', 'checkbox');
    await pressControl('Driver skill: 4 stars', 'radio');
    await enterText('Best at', 'Defence');
    await enterText('Notes', 'Two\nlines');
    await pressControl('Save');

    expect(server.cards.list()[0].values).toEqual({
      points: 1,
      climb: false,
      drive: 'Tank',
      zones: ['Close', 'Far'],
      skill: 4,
      best: 'Defence',
      notes: 'Two\nlines',
    });
  });

  it('stores no value for a cleared answer', async () => {
    await pressControl('Decrease Auto points');
    await pressControl('Can climb: Yes', 'radio');
    await pressControl('Clear Can climb');
    await pressControl('Save');

    expect(server.cards.list()[0].values).toEqual({points: 0});
  });

  it('counts the answered fields', async () => {
    await pressControl('Can climb: No', 'radio');

    expect(screen.getByText('1 of 7 answered')).toBeVisible();
  });
});

describe('validation', () => {
  it('shows no error before the first Save', async () => {
    await enterText('Auto points', '51');

    expect(screen.queryByText(POINTS_MESSAGE)).toBeNull();
  });

  it('names the limit of every invalid field', async () => {
    await enterText('Auto points', '51');
    await enterText('Best at', 'x'.repeat(121));
    await pressControl('Save');

    expect(screen.getByText(POINTS_MESSAGE)).toBeVisible();
    expect(screen.getByText('Use at most 120 characters.')).toBeVisible();
  });

  it('keeps every answer and saves nothing when Save is blocked', async () => {
    await enterText('Notes', 'Fast cycles');
    await pressControl('Save');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Fast cycles');
    expect(server.cards.list()).toEqual([]);
  });

  it('removes an error once the answer is valid', async () => {
    await pressControl('Save');
    await enterText('Auto points', '50');

    expect(screen.queryByText(POINTS_MESSAGE)).toBeNull();
  });

  it('validates against its own version when another is published', async () => {
    await enterText('Auto points', '7');
    await applyChange(() =>
      server.publishTemplate([
        ...FIELDS,
        createField({label: 'Cycles', required: true}),
      ]),
    );
    await pressControl('Save');

    expect(server.cards.list()).toMatchObject([
      {templateVersion: 1, values: {points: 7}},
    ]);
  });
});

describe('Save', () => {
  beforeEach(() => enterText('Auto points', '7'));

  it('returns to Team profile, which lists the card', async () => {
    await pressControl('Save');

    expect(screen.getByText('Auto points 7')).toBeVisible();
  });

  it('makes one card from repeated taps', async () => {
    const saveButton = screen.getByRole('button', {name: 'Save'});
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(server.cards.list()).toHaveLength(1);
  });

  it('removes the draft', async () => {
    await advanceTime(5000);
    await pressControl('Save');

    expect(screen.queryByText('Draft')).toBeNull();
  });

  it('stays open with its answers and a message when the write fails', async () => {
    services.storage.failWrites();
    await pressControl('Save');

    expect(screen.getByText(/Couldn't save on this phone/)).toBeVisible();
    expect(screen.getByLabelText('Auto points')).toHaveDisplayValue('7');
  });

  it('makes one card when repeated after a failed write', async () => {
    services.storage.failWrites();
    await pressControl('Save');
    services.storage.allowWrites();
    await pressControl('Save');

    expect(server.cards.list()).toMatchObject([{values: {points: 7}}]);
  });
});
