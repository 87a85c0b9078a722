import {Banner} from '../../components/Banner';
import type {CardDraft} from '../../domain/scoutCard';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectCachedCard} from '../../store/scoutCards/scoutCards.selectors';

interface Props {
  draft: CardDraft;
}

/** Warns that Save would replace a version which the editor did not start from. */
export const OutdatedEditBanner = ({draft: {id, baseUpdatedAt}}: Props) => {
  const serverCard = useAppSelector(state => selectCachedCard(state, id));
  if (
    !serverCard ||
    baseUpdatedAt === null ||
    serverCard.updatedAt <= baseUpdatedAt
  ) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={
        serverCard.deleted
          ? 'This card was deleted after you started. Save brings it back.'
          : 'This card was changed after you started. Save replaces that change.'
      }
    />
  );
};
