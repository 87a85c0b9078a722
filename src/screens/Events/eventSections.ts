import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import type {DirectoryEvent} from '../../domain/directory';

/** `today` is a `yyyy-mm-dd` date. An event without dates is last among the upcoming. */
export const groupEvents = (
  events: DirectoryEvent[],
  followedEventKeys: ReadonlySet<string>,
  today: string,
) => {
  const hasStarted = ({startDate}: DirectoryEvent) =>
    startDate !== null && startDate <= today;
  const hasEnded = ({startDate, endDate}: DirectoryEvent) =>
    (endDate ?? startDate ?? today) < today;

  const sortedEvents = sortBy(events, ['startDate', 'name']);
  const [followedEvents, otherEvents] = partition(sortedEvents, event =>
    followedEventKeys.has(event.key),
  );
  const [pastEvents, remainingEvents] = partition(otherEvents, hasEnded);
  const [currentEvents, upcomingEvents] = partition(
    remainingEvents,
    hasStarted,
  );

  return [
    {title: 'Following', items: sortBy(followedEvents, hasEnded)},
    {title: 'Happening now', items: currentEvents},
    {title: 'Upcoming', items: upcomingEvents},
    {title: 'Past', items: orderBy(pastEvents, 'startDate', 'desc')},
  ];
};
