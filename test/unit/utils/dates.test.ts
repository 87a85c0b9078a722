import {execFileSync} from 'node:child_process';

import {formatDateRange} from '../../../src/utils/dates';

describe('formatDateRange', () => {
  it.each([
    ['2027-03-11', '2027-03-13', 'Mar 11–13'],
    ['2027-03-30', '2027-04-02', 'Mar 30 – Apr 2'],
    ['2027-03-11', '2027-03-11', 'Mar 11'],
    ['2027-03-11', null, 'Mar 11'],
    [null, null, 'Dates to come'],
  ])('formats %s to %s as "%s"', (startDate, endDate, expected) => {
    expect(formatDateRange(startDate, endDate)).toBe(expected);
  });

  // Jest cannot change its own process's time zone.
  it.each(['America/Los_Angeles', 'Australia/Sydney'])(
    'gives the same dates with TZ=%s',
    timeZone => {
      const modulePath = JSON.stringify(
        require.resolve('../../../src/utils/dates'),
      );
      const expression = `require(${modulePath}).formatDateRange('2027-04-01', '2027-04-30')`;

      const output = execFileSync(
        process.execPath,
        ['--require', 'tsx/cjs', '--print', expression],
        {
          env: {...process.env, TZ: timeZone},
          encoding: 'utf8',
        },
      );

      expect(output.trim()).toBe('Apr 1–30');
    },
  );
});
