import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {LabelTile} from '../../components/LabelTile';
import {ListRow} from '../../components/ListRow';
import type {DirectoryTeam} from '../../domain/directory';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {selectEventPhotoCounts} from '../../store/photos/photos.selectors';
import {selectEventCardsByTeam} from '../../store/scoutCards/scoutCards.selectors';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {formatCount, formatLocation, formatTeamTitle} from '../../utils/text';

const Count = ({icon, count}: {icon: IconName; count: number}) => (
  <View style={styles.count}>
    <Icon name={icon} size={16} color={colors.secondaryText} />
    <AppText variant="secondary">{count}</AppText>
  </View>
);

interface Props {
  eventKey: string;
  team: DirectoryTeam;
}

export const TeamRow = memo(({eventKey, team}: Props) => {
  const navigation = useAppNavigation();
  const cardCount = useAppSelector(
    state =>
      selectEventCardsByTeam(state, eventKey).get(team.number)?.length ?? 0,
  );
  const photoCount = useAppSelector(
    state => selectEventPhotoCounts(state, eventKey).get(team.number) ?? 0,
  );

  return (
    <ListRow
      accessibilityLabel={`${formatTeamTitle(team)}, ${formatCount(cardCount, 'card')}, ${formatCount(photoCount, 'photo')}`}
      title={team.name}
      titleLineCount={2}
      subtitle={formatLocation({city: team.city, region: team.region})}
      subtitleLineCount={1}
      leading={<LabelTile label={team.number} isHighlighted={cardCount > 0} />}
      trailing={
        <View>
          <Count icon="clipboard-text-outline" count={cardCount} />
          <Count icon="camera-outline" count={photoCount} />
        </View>
      }
      onPress={() =>
        navigation.navigate('TeamProfile', {eventKey, teamNumber: team.number})
      }
    />
  );
});

const styles = StyleSheet.create({
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: spacing.xxl,
  },
});
