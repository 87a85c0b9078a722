import {screen} from '@testing-library/react-native';

import * as compiledStats from '../../src/domain/compiledStats';
import * as tableText from '../../src/screens/Compiled/TableText';
import {ServiceError} from '../../src/services/serviceError';
import {rejectRequest} from '../fakes/fakeNetwork';
import {createCard} from '../fakes/records';
import {
  CLIMB,
  getRowTexts,
  openCompiledView,
  POINTS,
  startOnCompiledView,
} from './support/compiled';
import {
  applyChange,
  enterText,
  pressControl,
  restartApp,
} from './support/renderApp';

const savePoints = async (points: number) => {
  await enterText('Auto points', String(points));
  await pressControl('Save');
  await pressControl('Back');
};

describe('live updates', () => {
  it("counts a teammate's card as it arrives", async () => {
    const {server} = await startOnCompiledView({fields: [POINTS]});

    await applyChange(() =>
      server.cards.put(createCard({values: {points: 45}})),
    );

    expect(getRowTexts(254)).toEqual(['3', '25.0', 'max 45']);
    expect(screen.getByText('4 cards · live')).toBeOnTheScreen();
  });

  it("recompiles and re-renders only the row of a new card's team", async () => {
    const compileSpy = jest.spyOn(compiledStats, 'compileTeamStats');
    const renderSpy = jest.spyOn(tableText, 'TableText');
    const {server} = await startOnCompiledView({fields: [POINTS]});
    compileSpy.mockClear();
    renderSpy.mockClear();

    await applyChange(() =>
      server.cards.put(createCard({values: {points: 30}})),
    );

    expect(compileSpy).toHaveBeenCalledTimes(1);
    const renderedTexts = renderSpy.mock.calls
      .flatMap(([props]) => props.children)
      .filter(Boolean);
    expect(renderedTexts).toEqual([254, 'Blue Comets', 3, '20.0', 'max 30']);
  });

  it('counts a card whose upload failed', async () => {
    const {services} = await startOnCompiledView({fields: [POINTS]});
    services.network.intercept(
      'writeCards',
      rejectRequest(new ServiceError('invalid-argument', 'Rejected')),
    );

    await pressControl(/^618/);
    await pressControl('New scout card');
    await savePoints(20);

    expect(getRowTexts(618)).toEqual(['2', '19.0', 'max 20']);
    expect(screen.getByText('1 card only on this phone')).toBeOnTheScreen();
  });

  it('removes the column of a field once it is archived', async () => {
    const {server} = await startOnCompiledView({fields: [POINTS, CLIMB]});

    await applyChange(() =>
      server.publishTemplate([{...POINTS, archived: true}, CLIMB]),
    );

    expect(getRowTexts(254)).toEqual(['2', '50%']);
  });
});

describe('offline', () => {
  let services;

  beforeEach(async () => {
    ({services} = await startOnCompiledView({fields: [POINTS]}));
    await applyChange(() => services.network.setOnline(false));
  });

  it('shows the figures and the last sync time after a restart', async () => {
    await restartApp(services);
    await openCompiledView();

    expect(getRowTexts(254)).toEqual(['2', '15.0', 'max 20']);
    expect(
      screen.getByText('3 cards · last synced 10:14 AM'),
    ).toBeOnTheScreen();
  });

  it('counts a pending card, and says that it is only on this phone', async () => {
    await pressControl(/^618/);
    await pressControl('New scout card');
    await savePoints(3);

    expect(getRowTexts(618)).toEqual(['2', '10.5', 'max 18']);
    expect(screen.getByText('1 card only on this phone')).toBeOnTheScreen();
  });

  it('counts a pending edit of a synced card once, with its new answer', async () => {
    await pressControl(/^254/);
    await pressControl(/Auto points 10/);
    await pressControl('Edit card');
    await savePoints(40);

    expect(getRowTexts(254)).toEqual(['2', '30.0', 'max 40']);
    expect(screen.getByText('1 change only on this phone')).toBeOnTheScreen();
  });

  it('stops counting a card whose deletion is pending', async () => {
    await pressControl(/^254/);
    await pressControl(/Auto points 20/);
    await pressControl('Delete');
    await pressControl('Delete card');
    await pressControl('Back');

    expect(getRowTexts(254)).toEqual(['1', '10.0', 'max 10']);
  });
});
