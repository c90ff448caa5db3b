import {
  buildLiveSnapshot,
  buildMe,
  buildPage,
  buildVenueDetail,
} from '../builders';
import type {Routes} from './FakeApi';

/** Answers for the requests that screens outside a test's subject send. */
export const defaultRoutes: Routes = {
  'GET /credit-packs': {
    items: [
      {id: 'credits_5', credits: 5, priceMinor: 299, currency: 'GBP'},
      {id: 'credits_12', credits: 12, priceMinor: 599, currency: 'GBP'},
      {id: 'credits_30', credits: 30, priceMinor: 1299, currency: 'GBP'},
    ],
  },
  'GET /me': buildMe(),
  'GET /me/purchases': buildPage([]),
  'GET /me/requests': buildPage([]),
  'GET /venues': {items: []},
  'GET /venues/:id': buildVenueDetail(),
  'GET /venues/:id/live': buildLiveSnapshot(),
};
