import type {CreditPack} from '../../api/types';
import {getDeviceLocale} from '../../i18n/deviceLocale';
import type {StorePack} from '../../services/billing';
import {formatPrice} from '../../utils/format';

export type PackOffer = {
  id: string;
  credits: number;
  displayPrice: string;
  displayPricePerCredit: string;
  isBestValue: boolean;
};

export type PackCatalog = {offers: PackOffer[]; isStoreAvailable: boolean};

type PricedPack = Omit<PackOffer, 'isBestValue'> & {pricePerCredit: number};

/** Offers the packs that the store sells at its prices, or else all packs at list price. */
export function buildPackCatalog(
  packs: CreditPack[],
  storePacks: StorePack[],
): PackCatalog {
  const packsOnSale = packs.flatMap(pack => {
    const storePack = storePacks.find(({packId}) => packId === pack.id);
    return storePack ? [applyStorePrice(pack, storePack)] : [];
  });
  const isStoreAvailable = packsOnSale.length > 0;
  const pricedPacks = isStoreAvailable
    ? packsOnSale
    : packs.map(applyListPrice);

  const offers = pricedPacks.map(({pricePerCredit, ...offer}) => ({
    ...offer,
    isBestValue:
      pricedPacks.length > 1 &&
      pricedPacks.every(
        other => other.id === offer.id || other.pricePerCredit > pricePerCredit,
      ),
  }));
  return {offers, isStoreAvailable};
}

function applyStorePrice(
  {id, credits}: CreditPack,
  {displayPrice, price, currency}: StorePack,
): PricedPack {
  const pricePerCredit = price / credits;
  const displayPricePerCredit = pricePerCredit.toLocaleString(
    getDeviceLocale(),
    {style: 'currency', currency},
  );
  return {id, credits, displayPrice, displayPricePerCredit, pricePerCredit};
}

function applyListPrice(pack: CreditPack): PricedPack {
  const {id, credits, priceMinor, currency} = pack;
  const pricePerCredit = priceMinor / credits;
  return {
    id,
    credits,
    displayPrice: formatPrice(priceMinor, currency),
    displayPricePerCredit: formatPrice(pricePerCredit, currency),
    pricePerCredit,
  };
}
