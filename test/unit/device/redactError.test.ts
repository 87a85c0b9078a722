import {inspect} from 'node:util';

import {redactError} from '../../../src/services/device/redactError';
import {ServiceError} from '../../../src/services/serviceError';

const EMAIL = 'ada@school.example';

describe('redactError', () => {
  it.each([
    ['a message', new Error(`Invalid address ${EMAIL}`)],
    [
      'a message line in the format of a frame',
      new Error(`Notes:\n    at ${EMAIL}:10:30`),
    ],
    ['a cause', new Error('Request failed', {cause: new Error(EMAIL)})],
    ['a property', Object.assign(new Error('Invalid'), {value: EMAIL})],
    ['a thrown string', EMAIL],
    ['a thrown object', {message: EMAIL}],
  ])('removes user data from %s', (_description, error) => {
    expect(inspect(redactError(error), {showHidden: true})).not.toContain(
      EMAIL,
    );
  });

  it('keeps the name and the frames of a Hermes stack', () => {
    const frames = [
      '    at saveCard (address at index.android.bundle:1:52311)',
      '    at forEach (native)',
    ];
    const error = new TypeError(EMAIL);
    error.stack = [`TypeError: ${EMAIL}`, ...frames].join('\n');

    expect(redactError(error).stack.split('\n')).toEqual([
      'TypeError',
      ...frames,
    ]);
  });

  it('keeps the code of a ServiceError', () => {
    expect(redactError(new ServiceError('not-found', EMAIL)).message).toBe(
      'ServiceError (not-found)',
    );
  });
});
