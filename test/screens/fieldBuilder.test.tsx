import {fireEvent, screen} from '@testing-library/react-native';
import times from 'lodash/times';

import {ServiceError} from '../../src/services/serviceError';
import {delayRequest, rejectRequest} from '../fakes/fakeNetwork';
import {createField} from '../fakes/records';
import {
  addCounter,
  DRIVETRAIN,
  getActiveLabels,
  openBuilder,
  POINTS,
  publishFields,
  startBuilder,
} from './support/fieldBuilder';
import {
  advanceTime,
  applyChange,
  enterText,
  pressControl,
  restartApp,
} from './support/renderApp';

const STORAGE_MESSAGE = /^Couldn't save on this phone/;

const performAction = async (rowName: RegExp, actionName: string) => {
  fireEvent(screen.getByLabelText(rowName), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
  await advanceTime();
};

describe('without a template', () => {
  it('shows the empty state', async () => {
    await startBuilder([]);

    expect(screen.getByRole('heading', {name: 'No fields yet'})).toBeVisible();
  });

  it('publishes the starter set as version 1', async () => {
    const {server} = await startBuilder([]);
    await pressControl('Use starter set');

    expect(await publishFields(server)).toHaveLength(11);
    expect(screen.getByText('Version 1 · published')).toBeVisible();
  });
});

describe('unpublished changes', () => {
  it('disables Publish without a change', async () => {
    await startBuilder();

    expect(screen.getByRole('button', {name: 'Publish'})).toBeDisabled();
  });

  it('keeps them across a restart', async () => {
    const {services} = await startBuilder();
    await addCounter('Cycles');

    await restartApp(services);
    await openBuilder();

    expect(getActiveLabels()).toContain('Cycles');
    expect(screen.getByText('Version 1 · unpublished changes')).toBeVisible();
  });

  it('discards them after a confirmation', async () => {
    await startBuilder();
    await addCounter('Cycles');

    await pressControl('Discard changes');
    await pressControl('Discard');

    expect(getActiveLabels()).toEqual(['Auto points', 'Drivetrain']);
  });

  it('names the limit instead of opening the editor for a 201st field', async () => {
    await startBuilder([
      POINTS,
      ...times(199, () => createField({archived: true})),
    ]);

    await pressControl('Add field');

    expect(screen.getByText(/at most 200 fields/)).toBeVisible();
    expect(screen.queryByText('New field')).toBeNull();
  });
});

describe('reordering with a screen reader', () => {
  it.each([
    ['moveDown', /^Auto points, required, Counter/],
    ['moveUp', /^Drivetrain/],
  ])('applies the action %s', async (actionName, rowName) => {
    await startBuilder();

    await performAction(rowName, actionName);

    expect(getActiveLabels()).toEqual(['Drivetrain', 'Auto points']);
  });

  it('offers no move past either end', async () => {
    await startBuilder();

    const actions = screen
      .getAllByLabelText(/^Reorder /)
      .map(handle => handle.props.accessibilityActions);

    expect(actions).toMatchObject([[{name: 'moveDown'}], [{name: 'moveUp'}]]);
  });

  it('reports a failed write and keeps the order', async () => {
    const {services} = await startBuilder();
    services.storage.failWrites();

    await performAction(/^Drivetrain/, 'moveUp');

    expect(screen.getByText(STORAGE_MESSAGE)).toBeOnTheScreen();
    expect(getActiveLabels()).toEqual(['Auto points', 'Drivetrain']);
  });
});

describe('an archived field', () => {
  let services;

  beforeEach(async () => {
    ({services} = await startBuilder([
      {...DRIVETRAIN, archived: true},
      POINTS,
    ]));
    await pressControl('Archived (1)');
  });

  it('returns to its position on Restore', async () => {
    await pressControl('Restore Drivetrain');

    expect(getActiveLabels()).toEqual(['Drivetrain', 'Auto points']);
  });

  it('stays archived, with a message, when its label is taken', async () => {
    await addCounter('drivetrain');

    await pressControl('Restore Drivetrain');

    expect(
      screen.getByText(/^An active field now has this label/),
    ).toBeVisible();
    expect(getActiveLabels()).toEqual(['Auto points', 'drivetrain']);
  });

  it('can be renamed before it is restored', async () => {
    await pressControl(/^Drivetrain, archived/);
    await enterText('Label', 'Drive base');
    await pressControl('Save field');

    await pressControl('Restore Drive base');

    expect(getActiveLabels()).toContain('Drive base');
  });

  it('reports a failed write on Restore', async () => {
    services.storage.failWrites();

    await pressControl('Restore Drivetrain');

    expect(screen.getByText(STORAGE_MESSAGE)).toBeVisible();
  });
});

describe('Publish', () => {
  it('shows an offline publish as pending until it syncs', async () => {
    const {services} = await startBuilder();
    await addCounter('Cycles');
    await applyChange(() => services.network.setOnline(false));

    await pressControl('Publish');
    expect(screen.getByText(/scouts keep version 1/)).toBeVisible();

    await applyChange(() => services.network.setOnline(true));
    expect(screen.getByText('Published version 2')).toBeOnTheScreen();
  });

  it('ignores a second press during the upload', async () => {
    const {services, server} = await startBuilder();
    services.network.intercept('publishTemplate', delayRequest(1000));
    await addCounter('Cycles');

    await pressControl('Publish');
    await pressControl('Publish');
    await advanceTime(2000);

    expect(server.templates.list()).toHaveLength(2);
  });

  it('is rejected when every field is archived', async () => {
    await startBuilder([POINTS]);
    await pressControl(/^Auto points/);
    await pressControl('Archive field');
    await pressControl('Archive');

    await pressControl('Publish');

    expect(
      screen.getByText('A card needs at least one active field.'),
    ).toBeVisible();
  });
});

describe('a publish that the server rejects', () => {
  let services;

  beforeEach(async () => {
    ({services} = await startBuilder());
    services.network.intercept(
      'publishTemplate',
      rejectRequest(
        new ServiceError('failed-precondition', 'The field limit is exceeded', {
          reason: 'fieldLimit',
        }),
      ),
    );
    await addCounter('Cycles');
    await pressControl('Publish');
  });

  it('shows the reason and keeps the fields', () => {
    expect(screen.getByText(/^With the fields another admin/)).toBeVisible();
    expect(getActiveLabels()).toContain('Cycles');
  });

  it('publishes on Retry', async () => {
    services.network.clearInterceptors();

    await pressControl('Retry');

    expect(screen.getByText('Version 2 · published')).toBeVisible();
  });
});

describe('Preview', () => {
  it('shows unpublished fields and hides archived ones', async () => {
    await startBuilder([POINTS, {...DRIVETRAIN, archived: true}]);
    await addCounter('Cycles');

    await pressControl('Preview');

    expect(screen.getByLabelText('Increase Cycles')).toBeVisible();
    expect(screen.queryByText('Drivetrain')).toBeNull();
  });

  it('validates like the card editor', async () => {
    await startBuilder();
    await pressControl('Preview');

    await pressControl('Check');

    expect(
      screen.getByText('Enter a whole number from 0 to 50.'),
    ).toBeVisible();
  });

  it('stores nothing', async () => {
    const {services} = await startBuilder();
    await pressControl('Preview');
    await advanceTime(100);
    const initialRows = new Map(services.storage.rows);

    await pressControl('Increase Auto points');
    await pressControl('Check');
    await pressControl('Back');
    await advanceTime(100);

    expect(services.storage.rows).toEqual(initialRows);
  });
});
