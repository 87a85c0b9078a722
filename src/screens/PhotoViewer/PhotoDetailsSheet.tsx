import upperFirst from 'lodash/upperFirst';
import {ScrollView, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {BottomInset} from '../../components/BottomInset';
import {ListRow} from '../../components/ListRow';
import type {Photo} from '../../domain/photo';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {selectQueueEntry} from '../../store/syncQueue/syncQueue.selectors';
import {selectAuthorName} from '../../store/workspace/workspace.selectors';
import {colors} from '../../theme/colors';
import {radius, spacing} from '../../theme/metrics';
import {formatDayAndTime} from '../../utils/dates';
import {FailedEntryActions} from '../shared/FailedEntryActions';

interface Props {
  photo: Photo;
}

export const PhotoDetailsSheet = ({photo}: Props) => {
  const navigation = useAppNavigation();
  const authorName = useAppSelector(state =>
    selectAuthorName(state, photo.authorId),
  );
  const entry = useAppSelector(state =>
    selectQueueEntry(state, 'photo', photo.id),
  );

  return (
    <View style={styles.sheet}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        {entry?.syncState === 'failed' && (
          <View style={styles.failure}>
            <FailedEntryActions
              entry={entry}
              onDiscard={() => navigation.goBack()}
            />
          </View>
        )}
        <ListRow
          title={authorName}
          subtitle={upperFirst(formatDayAndTime(photo.takenAt))}
          syncState={entry?.syncState ?? 'synced'}
        />
        {photo.caption ? <AppText selectable>{photo.caption}</AppText> : null}
        <BottomInset />
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  sheet: {
    maxHeight: '50%',
    overflow: 'hidden',
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.white,
  },
  content: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  failure: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
