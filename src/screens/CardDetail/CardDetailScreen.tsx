import {EmptyState} from '../../components/EmptyState';
import {ScreenScroll} from '../../components/ScreenScroll';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectSavedCard} from '../../store/scoutCards/scoutCards.selectors';
import type {ScreenProps} from '../../types/navigation';
import {SignedInLayout} from '../shared/SignedInLayout';
import {ReadOnlyCard} from './ReadOnlyCard';

export const CardDetailScreen = ({route}: ScreenProps<'CardDetail'>) => {
  const card = useAppSelector(state =>
    selectSavedCard(state, route.params.cardId),
  );
  if (card && !card.deleted) {
    return <ReadOnlyCard card={card} />;
  }
  return (
    <SignedInLayout title="Scout card">
      <ScreenScroll>
        <EmptyState
          icon="trash-can-outline"
          title="This card was deleted"
          message="Go back to see the team's other cards."
        />
      </ScreenScroll>
    </SignedInLayout>
  );
};
