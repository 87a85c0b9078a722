import {EmptyState} from '../../components/EmptyState';

interface Props {
  hasTeams: boolean;
  isSearching: boolean;
}

export const NoTeamsState = ({hasTeams, isSearching}: Props) => {
  if (isSearching) {
    return (
      <EmptyState
        icon="magnify"
        title="No team matches"
        message="To scout a team that isn't on the list, search for its number."
      />
    );
  }
  return hasTeams ? (
    <EmptyState
      icon="check-all"
      title="Every team has a card"
      message="Turn off Not scouted to see them all."
    />
  ) : (
    <EmptyState
      icon="account-group-outline"
      title="No team list yet"
      message="The league hasn't published it. Search for a team's number to scout it anyway."
    />
  );
};
