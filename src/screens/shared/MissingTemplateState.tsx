import {EmptyState} from '../../components/EmptyState';

export const MissingTemplateState = () => (
  <EmptyState
    icon="cloud-download-outline"
    title="This card's fields aren't on this phone"
    message="Connect once to download them. The answers are safe."
  />
);
