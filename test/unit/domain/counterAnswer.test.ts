import {parseCounterText, stepCounter} from '../../../src/domain/counterAnswer';
import {createField} from '../../fakes/records';

describe('stepCounter', () => {
  it.each`
    min     | max     | answer       | step  | expected
    ${null} | ${null} | ${undefined} | ${-1} | ${0}
    ${null} | ${null} | ${undefined} | ${1}  | ${1}
    ${5}    | ${10}   | ${undefined} | ${-1} | ${5}
    ${5}    | ${10}   | ${undefined} | ${1}  | ${5}
    ${-5}   | ${10}   | ${undefined} | ${-1} | ${-5}
    ${-5}   | ${10}   | ${undefined} | ${1}  | ${1}
    ${-5}   | ${-2}   | ${undefined} | ${1}  | ${-2}
    ${0}    | ${50}   | ${7}         | ${1}  | ${8}
    ${0}    | ${50}   | ${50}        | ${1}  | ${50}
    ${0}    | ${50}   | ${0}         | ${-1} | ${0}
    ${0}    | ${50}   | ${70}        | ${-1} | ${50}
  `(
    'steps $answer by $step to $expected within $min to $max',
    ({min, max, answer, step, expected}) => {
      expect(stepCounter(createField({min, max}), answer, step)).toBe(expected);
    },
  );
});

describe('parseCounterText', () => {
  it.each([
    ['', undefined],
    [' 12 ', 12],
    ['007', 7],
    ['-3', -3],
    ['-0', 0],
    ['-', '-'],
    ['1.5', '1.5'],
    ['1e2', '1e2'],
  ])('parses %j as %j', (text, expected) => {
    expect(parseCounterText(text)).toBe(expected);
  });
});
