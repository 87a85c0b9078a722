import clamp from 'lodash/clamp';

import {type FieldDef, getCounterRange} from './fieldTemplate';
import type {Answer} from './scoutCard';

/** From blank, -1 gives the minimum and +1 the lowest allowed value above 0. */
export const stepCounter = (
  field: FieldDef,
  answer: Answer | undefined,
  step: 1 | -1,
) => {
  const {min, max} = getCounterRange(field);
  if (typeof answer !== 'number') {
    return step > 0 ? clamp(1, min, max) : min;
  }
  return clamp(answer + step, min, max);
};

/** Keeps `text` when it is not an integer, so that validation can reject it. */
export const parseCounterText = (text: string): Answer | undefined => {
  if (text.trim() === '') {
    return undefined;
  }
  // Adding 0 turns -0 into 0.
  return /^\s*-?\d+\s*$/.test(text) ? Number(text) + 0 : text;
};
