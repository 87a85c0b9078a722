import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Panel} from '../../../components/Panel';
import {SyncStateChip} from '../../../components/SyncStateChip';
import {TextButton} from '../../../components/TextButton';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {selectTeamPhotos} from '../../../store/photos/photos.selectors';
import {
  selectRobotProfile,
  selectRobotProfileId,
} from '../../../store/robotProfiles/robotProfiles.selectors';
import {selectQueueEntry} from '../../../store/syncQueue/syncQueue.selectors';
import {spacing} from '../../../theme/metrics';
import {FailedEntryActions} from '../../shared/FailedEntryActions';
import {ConflictingNotes} from '../../shared/robot/ConflictingNotes';
import {ExpandableNotes} from '../../shared/robot/ExpandableNotes';
import {PhotoGallery} from './PhotoGallery';

interface Props {
  season: number;
  teamNumber: number;
}

export const RobotPanel = ({season, teamNumber}: Props) => {
  const navigation = useAppNavigation();
  const profileId = useAppSelector(state =>
    selectRobotProfileId(state, season, teamNumber),
  );
  const profile = useAppSelector(state => selectRobotProfile(state, profileId));
  const entry = useAppSelector(state =>
    selectQueueEntry(state, 'robotProfile', profileId),
  );
  const photos = useAppSelector(state =>
    selectTeamPhotos(state, season, teamNumber),
  );

  return (
    <Panel
      title={`${season} robot`}
      action={
        <TextButton
          label="Edit"
          accessibilityLabel="Edit robot"
          onPress={() =>
            navigation.navigate('RobotEditor', {season, teamNumber})
          }
        />
      }>
      <View style={styles.summary}>
        <View style={styles.details}>
          {profile?.drivetrain || profile?.notes ? (
            <ExpandableNotes
              prefix={profile.drivetrain}
              notes={profile.notes}
            />
          ) : (
            <AppText variant="secondary">
              Tap Edit to add its drivetrain and notes.
            </AppText>
          )}
        </View>
        {entry && <SyncStateChip syncState={entry.syncState} />}
      </View>
      {entry?.syncState === 'failed' && <FailedEntryActions entry={entry} />}
      <ConflictingNotes
        conflictingNotes={profile?.conflictingNotes ?? []}
        message="Tap Edit to keep or remove them."
      />
      <PhotoGallery photos={photos} />
    </Panel>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  details: {maxWidth: '100%'},
});
