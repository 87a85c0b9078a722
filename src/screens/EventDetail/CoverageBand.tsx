import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Band} from '../../components/Band';
import {ProgressRing} from '../../components/ProgressRing';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectEventTeams} from '../../store/directory/eventTeams.selectors';
import {selectEventPhotoCounts} from '../../store/photos/photos.selectors';
import {selectEventCardsByTeam} from '../../store/scoutCards/scoutCards.selectors';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {usePalette} from '../../theme/PaletteProvider';

// The ring has a fixed size.
const RING_MAX_FONT_SCALE = 1.3;

const Figure = ({count, noun}: {count: number; noun: string}) => {
  const {onPrimary} = usePalette();
  return (
    <View accessible style={styles.figure}>
      <AppText variant="figure" color={onPrimary}>
        {count}
      </AppText>
      <AppText color={onPrimary}>{count === 1 ? noun : `${noun}s`}</AppText>
    </View>
  );
};

interface Props {
  eventKey: string;
}

export const CoverageBand = ({eventKey}: Props) => {
  const teamCount = useAppSelector(
    state => selectEventTeams(state, eventKey).length,
  );
  const cardsByTeam = useAppSelector(state =>
    selectEventCardsByTeam(state, eventKey),
  );
  const photoCounts = useAppSelector(state =>
    selectEventPhotoCounts(state, eventKey),
  );
  const ringTextProps = {
    color: colors.white,
    maxFontSizeMultiplier: RING_MAX_FONT_SCALE,
  };

  return (
    <Band>
      <View style={styles.row}>
        <Figure
          count={sumBy([...cardsByTeam.values()], cards => cards.length)}
          noun="card"
        />
        <View
          accessible
          aria-label={`${cardsByTeam.size} of ${teamCount} teams scouted`}>
          <ProgressRing
            progress={teamCount > 0 ? cardsByTeam.size / teamCount : 0}>
            <AppText variant="title" {...ringTextProps}>
              {cardsByTeam.size}/{teamCount}
            </AppText>
            <AppText variant="caption" {...ringTextProps}>
              scouted
            </AppText>
          </ProgressRing>
        </View>
        <Figure count={sum([...photoCounts.values()])} noun="photo" />
      </View>
    </Band>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.xs,
  },
  figure: {flex: 1, alignItems: 'center'},
});
