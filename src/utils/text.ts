import compact from 'lodash/compact';

import {
  createUnlistedTeam,
  type DirectoryTeam,
  type Location,
} from '../domain/directory';
import {getMaxLengthMessage} from '../domain/schemaPrimitives';

type OptionalText = string | number | false | null | undefined;

/** Joins the parts that are present with a middle dot. */
export const joinDetails = (...parts: OptionalText[]) =>
  compact(parts).join(' · ');

/** For example "1 card" or "3 cards". */
export const formatCount = (count: number, noun: string) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const formatLocation = ({city, region, country}: Partial<Location>) =>
  compact([city, region, country]).join(', ');

/** For example "254 · Blue Comets", or "Team 254" when the name is unknown. */
export const formatTeamTitle = ({number, name}: DirectoryTeam) =>
  name === createUnlistedTeam(number).name ? name : joinDetails(number, name);

/** For example "0–50", or "-5 to 5", where a dash would read as a sign. */
export const formatRange = ({min, max}: {min: number; max: number}) =>
  min < 0 ? `${min} to ${max}` : `${min}–${max}`;

/** Returns a count such as "6/140", and an error once `text` passes `maxLength`. */
export const getLengthStatus = (text: string, maxLength: number) => {
  const {length} = text.trim();
  return {
    hint: `${length}/${maxLength}`,
    error: length > maxLength ? getMaxLengthMessage(maxLength) : null,
  };
};
