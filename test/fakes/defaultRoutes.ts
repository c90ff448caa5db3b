import {
  buildLiveSnapshot,
  buildMe,
  buildPage,
  buildVenueDetail,
} from '../builders';
import type {Routes} from './FakeApi';

/** Answers for the requests that screens outside a test's subject send. */
export const defaultRoutes: Routes = {
  'GET /me': buildMe(),
  'GET /me/purchases': buildPage([]),
  'GET /me/requests': buildPage([]),
  'GET /venues': {items: []},
  'GET /venues/:id': buildVenueDetail(),
  'GET /venues/:id/live': buildLiveSnapshot(),
};
