import {Banner} from '../../components/Banner';
import {useAppSelector} from '../../hooks/storeHooks';
import {useDirectoryDownload} from '../../hooks/useDirectoryDownload';
import {
  selectEvent,
  selectIsEventReadyOffline,
} from '../../store/directory/directory.selectors';
import {cacheEvent} from '../../store/directory/directory.thunks';

interface Props {
  eventKey: string;
}

/** Downloads the event's teams, and says so while their names are missing. */
export const TeamDownloadBanner = ({eventKey}: Props) => {
  const {isDownloading, hasFailed, retry} = useDirectoryDownload(
    cacheEvent,
    eventKey,
  );
  const hasMissingTeams = useAppSelector(
    state =>
      selectEvent(state, eventKey)?.teamNumbers.length !== 0 &&
      !selectIsEventReadyOffline(state, eventKey),
  );

  if (!hasMissingTeams) {
    return null;
  }
  if (isDownloading) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-download-outline"
        message="Downloading team names…"
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message="Team names download when you have signal. You can scout by number now."
      action={hasFailed ? {label: 'Retry', onPress: retry} : undefined}
    />
  );
};
