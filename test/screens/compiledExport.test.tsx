import {screen} from '@testing-library/react-native';
import times from 'lodash/times';
import Papa from 'papaparse';

import {ServiceError} from '../../src/services/serviceError';
import {SCOUT} from '../fakes/records';
import {startOnCompiledView} from './support/compiled';
import {applyChange, pressControl} from './support/renderApp';

describe('export', () => {
  let shareCsvFile;

  const getSharedFile = () => {
    const [fileName, content] = shareCsvFile.mock.lastCall;
    return {fileName, rows: Papa.parse(content, {header: true}).data};
  };

  beforeEach(async () => {
    const {services} = await startOnCompiledView();
    shareCsvFile = services.sharing.shareCsvFile;
    await applyChange(() => services.network.setOnline(false));
    await pressControl('Export');
  });

  it('shares the table in its current order', async () => {
    await pressControl(/^Compiled table/);

    expect(getSharedFile()).toMatchObject({
      fileName: '2027-harbor-city-regional-table.csv',
      rows: [{Team: '618'}, {Team: '254'}],
    });
  });

  it("shares the cards with their authors' names, the user's own too", async () => {
    await pressControl(/^Scout cards/);

    expect(getSharedFile()).toMatchObject({
      fileName: '2027-harbor-city-regional-cards.csv',
      rows: times(3, () => ({Scout: SCOUT.displayName})),
    });
  });

  it('shows why sharing failed', async () => {
    shareCsvFile.mockRejectedValue(
      new ServiceError('aborted', 'No activity', {reason: 'shareFailed'}),
    );

    await pressControl(/^Compiled table/);

    expect(
      screen.getByText("Couldn't open the share sheet. Try again."),
    ).toBeOnTheScreen();
  });
});
