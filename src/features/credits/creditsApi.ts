import {baseApi} from '../../api/baseApi';
import type {CreditPack, Purchase, PurchaseRequest} from '../../api/types';
import type {Services} from '../../services';
import {buildPackCatalog, type PackCatalog} from './packOffers';

export const creditsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getPackCatalog: build.query<PackCatalog, {venueId?: string}>({
      async queryFn(params, {extra}, _options, sendRequest) {
        const response = await sendRequest({url: '/credit-packs', params});
        if (response.error) {
          return {error: response.error};
        }
        const packs = (response.data as {items: CreditPack[]}).items;
        const {billing, crashReporter} = extra as Services;
        const storePacks = await billing
          .listPacks(packs.map(pack => pack.id))
          .catch(error => {
            crashReporter.recordError(error, 'billing');
            return [];
          });
        return {data: buildPackCatalog(packs, storePacks)};
      },
    }),
    createPurchase: build.mutation<Purchase, PurchaseRequest>({
      query: data => ({url: '/purchases', method: 'POST', data}),
      // Also after an error: the server may have credited a request that timed out.
      invalidatesTags: ['Me', 'Purchases'],
    }),
  }),
});

export const {useGetPackCatalogQuery} = creditsApi;
