import {memo} from 'react';
import {View} from 'react-native';

import {IconButton} from '../../components/IconButton';
import {LabelTile} from '../../components/LabelTile';
import {ListRow} from '../../components/ListRow';
import {showErrorToast} from '../../components/ToastHost';
import type {DirectoryEvent} from '../../domain/directory';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {selectFollowedEventKeys} from '../../store/followedEvents/followedEvents.selectors';
import {setEventFollowed} from '../../store/followedEvents/followedEvents.thunks';
import {colors} from '../../theme/colors';
import {usePalette} from '../../theme/PaletteProvider';
import {formatCalendarDate, formatDateRange} from '../../utils/dates';
import {formatLocation, joinDetails} from '../../utils/text';
import {OfflineReadiness} from './OfflineReadiness';

interface Props {
  event: DirectoryEvent;
}

export const EventRow = memo(({event}: Props) => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {primaryOutline} = usePalette();
  const {key, name, startDate, endDate, city, region} = event;
  const isFollowed = useAppSelector(state =>
    selectFollowedEventKeys(state).has(key),
  );

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        formatDateRange(startDate, endDate),
        formatLocation({city, region}),
      )}
      onPress={() => navigation.navigate('EventDetail', {eventKey: key})}
      leading={
        <View aria-hidden>
          <LabelTile
            overline={
              startDate
                ? formatCalendarDate(startDate, 'MMM').toUpperCase()
                : undefined
            }
            label={startDate ? formatCalendarDate(startDate, 'd') : '—'}
            isHighlighted={isFollowed}
          />
        </View>
      }
      action={
        <IconButton
          role="switch"
          aria-checked={isFollowed}
          label={`Follow ${name}`}
          icon={isFollowed ? 'star' : 'star-outline'}
          iconSize={26}
          color={isFollowed ? primaryOutline : colors.mutedIcon}
          onPress={() =>
            void dispatch(setEventFollowed(key, !isFollowed)).catch(
              showErrorToast,
            )
          }
        />
      }>
      {isFollowed && <OfflineReadiness event={event} />}
    </ListRow>
  );
});
