import {useState} from 'react';

import {selectIsOffline} from '../../store/deviceSlice';
import {useAppSelector} from '../../store/hooks';
import {useGetMeQuery} from '../profile/profileApi';
import {useGetPackCatalogQuery} from './creditsApi';
import {selectUndeliveredPackId} from './deliveriesSlice';
import {useCheckout} from './useCheckout';

export type BuyCredits = ReturnType<typeof useBuyCredits>;

/** The data and the actions of the Buy Credits screen. */
export function useBuyCredits(venueId: string | undefined) {
  const isOffline = useAppSelector(selectIsOffline);
  const meQuery = useGetMeQuery();
  const catalogQuery = useGetPackCatalogQuery(
    {venueId},
    {refetchOnMountOrArgChange: true},
  );
  const {buyPack, ...checkoutControls} = useCheckout();
  const undeliveredPackId = useAppSelector(selectUndeliveredPackId);
  const [chosenPackId, selectPack] = useState<string>();

  const me = meQuery.data;
  // A purchase carries the patron's id, so no pack is offered before the profile loads.
  const offers = me && catalogQuery.data?.offers;
  const selectedOffer =
    offers?.find(offer => offer.id === (undeliveredPackId ?? chosenPackId)) ??
    offers?.[Math.floor((offers.length - 1) / 2)];
  const isFetching = meQuery.isFetching || catalogQuery.isFetching;

  return {
    ...checkoutControls,
    balance: me?.creditBalance,
    isBalanceCurrent: !meQuery.isFetching && !meQuery.isError,
    offers,
    selectedOffer,
    isOffline,
    isStoreUnavailable: catalogQuery.data?.isStoreAvailable === false,
    isFetching,
    loadError:
      offers || isFetching ? undefined : (catalogQuery.error ?? meQuery.error),
    selectPack,
    refetch(): void {
      meQuery.refetch();
      catalogQuery.refetch();
    },
    buySelectedPack(): void {
      if (me && selectedOffer) {
        buyPack(selectedOffer.id, me.id);
      }
    },
  };
}
