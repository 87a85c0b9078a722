import {screen} from '@testing-library/react-native';

import {createFakeStorage} from '../fakes/fakeStorage';
import {createCard} from '../fakes/records';
import {
  archiveField,
  startAtTeamProfile,
  startNewCard,
} from './support/cardEditor';
import {
  advanceTime,
  applyChange,
  enterText,
  pressControl,
  renderApp,
  setAppState,
} from './support/renderApp';

/** Starts the app from what storage holds now, as if the process had been killed. */
const killAndRestart = async services => {
  const storage = createFakeStorage(new Map(services.storage.rows));
  screen.unmount();
  await renderApp({...services, storage});
};

const resumeDraft = () => pressControl(/tap to finish/);

describe('a changed new card', () => {
  let server;
  let services;

  beforeEach(async () => {
    ({server, services} = await startNewCard());
    await enterText('Auto points', '7');
  });

  it.each([
    ['5 s later', () => advanceTime(5000)],
    [
      'right after the app goes to the background',
      () => setAppState('background'),
    ],
    ['right after Back', () => pressControl('Back')],
  ])('survives the end of the process %s', async (_moment, triggerAutosave) => {
    await triggerAutosave();
    await killAndRestart(services);
    await resumeDraft();

    expect(screen.getByLabelText('Auto points')).toHaveDisplayValue('7');
  });

  it('is written within 5 s while the typing continues', async () => {
    await advanceTime(4000);
    await enterText('Auto points', '8');
    await advanceTime(1000);

    expect(screen.getByText('Draft saved')).toBeVisible();
  });

  it('shows a message when the autosave fails', async () => {
    services.storage.failWrites();
    await advanceTime(5000);

    expect(screen.getByText(/Couldn't save on this phone/)).toBeVisible();
  });

  it('neither uploads nor counts in the badge', async () => {
    await pressControl('Back');
    await advanceTime(60_000);

    expect(server.cards.list()).toEqual([]);
    expect(screen.getByLabelText('Sync status, 0 unsynced')).toBeVisible();
  });

  it('leaves no draft once discarded', async () => {
    await advanceTime(5000);
    await enterText('Auto points', '8');
    await pressControl('Discard draft');
    await pressControl('Discard');

    expect(screen.getByText('No scout cards yet')).toBeVisible();
  });

  it('leaves no draft once every answer is cleared', async () => {
    await advanceTime(5000);
    await pressControl('Clear Auto points');
    await pressControl('Back');

    expect(screen.getByText('No scout cards yet')).toBeVisible();
  });

  it('drops the invalid answer of a field that was archived meanwhile', async () => {
    await enterText('Auto points', '1.5');
    await pressControl('Can climb: Yes', 'radio');
    await pressControl('Back');
    await applyChange(() => server.publishTemplate(archiveField('points')));
    await resumeDraft();
    await pressControl('Save');

    expect(server.cards.list()[0].values).toEqual({climb: true});
  });
});

it('leaves no draft when the editor is untouched', async () => {
  await startNewCard();
  await advanceTime(5000);
  await pressControl('Back');

  expect(screen.getByText('No scout cards yet')).toBeVisible();
});

it('leaves the saved card unchanged beside a draft of an edit', async () => {
  await startAtTeamProfile({cards: [createCard({values: {points: 10}})]});
  await pressControl(/Auto points 10/);
  await pressControl('Edit card');
  await enterText('Auto points', '20');
  await pressControl('Back');

  expect(screen.getByText('Draft')).toBeVisible();
  expect(screen.getByText('Auto points 10')).toBeVisible();
});
