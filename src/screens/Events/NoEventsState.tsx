import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadingState} from '../../components/LoadingState';

interface Props {
  isDownloading: boolean;
  onDownload: () => void;
}

export const NoEventsState = ({isDownloading, onDownload}: Props) =>
  isDownloading ? (
    <LoadingState message="Downloading the season…" />
  ) : (
    <EmptyState
      icon="calendar-blank-outline"
      title="No events cached — connect once to download the season.">
      <Button
        label="Download events"
        icon="refresh"
        variant="tonal"
        onPress={onDownload}
      />
    </EmptyState>
  );
