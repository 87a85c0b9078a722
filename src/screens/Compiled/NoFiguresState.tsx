import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadingState} from '../../components/LoadingState';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {selectHasDownloadedCards} from '../../store/compiled/compiled.selectors';
import {selectSyncPhase} from '../../store/syncStatus/syncStatus.selectors';
import {selectIsAdmin} from '../../store/workspace/workspace.selectors';

interface Props {
  hasTemplate: boolean;
  hasTeams: boolean;
}

export const NoFiguresState = ({hasTemplate, hasTeams}: Props) => {
  const navigation = useAppNavigation();
  const isAdmin = useAppSelector(selectIsAdmin);
  const hasDownloadedCards = useAppSelector(selectHasDownloadedCards);
  const syncPhase = useAppSelector(selectSyncPhase);

  if (!hasDownloadedCards) {
    return syncPhase === 'offline' || syncPhase === 'unreachable' ? (
      <EmptyState
        icon="cloud-off-outline"
        title="Your team's cards aren't on this phone"
        message="Connect once to download them. After that, the table works offline."
      />
    ) : (
      <LoadingState message="Downloading your team's cards…" />
    );
  }
  if (!hasTemplate) {
    return (
      <EmptyState
        icon="format-list-checks"
        title="No fields to compare yet"
        message={`${isAdmin ? 'Publish' : 'Ask an admin to publish'} your team's fields. They become this table's columns.`}>
        {isAdmin && (
          <Button
            label="Open Field builder"
            onPress={() => navigation.navigate('FieldBuilder')}
          />
        )}
      </EmptyState>
    );
  }
  return hasTeams ? (
    <EmptyState
      icon="clipboard-text-outline"
      title="No cards at this event yet"
      message="Pick a team under Teams and save a scout card. Its figures show here at once."
    />
  ) : (
    <EmptyState
      icon="account-group-outline"
      title="No teams to compare yet"
      message="The league hasn't published the list. Search for a number under Teams to scout that team anyway."
    />
  );
};
