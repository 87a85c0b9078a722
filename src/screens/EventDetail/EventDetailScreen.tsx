import {useState} from 'react';

import {SegmentedControl} from '../../components/SegmentedControl';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectEvent} from '../../store/directory/directory.selectors';
import type {ScreenProps} from '../../types/navigation';
import {formatDateRange} from '../../utils/dates';
import {formatLocation, joinDetails} from '../../utils/text';
import {CompiledView} from '../Compiled/CompiledView';
import {SignedInLayout} from '../shared/SignedInLayout';
import {TeamsView} from './TeamsView';

const VIEWS = [
  {value: 'teams', label: 'Teams'},
  {value: 'compiled', label: 'Compiled'},
] as const;

export const EventDetailScreen = ({route}: ScreenProps<'EventDetail'>) => {
  const {eventKey} = route.params;
  const event = useAppSelector(state => selectEvent(state, eventKey));
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('teams');
  const viewSwitch = (
    <SegmentedControl segments={VIEWS} value={view} onChange={setView} />
  );

  return (
    <SignedInLayout
      title={event?.name ?? 'Event'}
      subtitle={
        event &&
        joinDetails(
          formatDateRange(event.startDate, event.endDate),
          formatLocation(event),
        )
      }>
      {view === 'teams' ? (
        <TeamsView eventKey={eventKey} viewSwitch={viewSwitch} />
      ) : (
        <CompiledView eventKey={eventKey} viewSwitch={viewSwitch} />
      )}
    </SignedInLayout>
  );
};
