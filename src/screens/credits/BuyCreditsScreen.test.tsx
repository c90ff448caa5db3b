import {act, fireEvent, screen} from '@testing-library/react-native';

import {buildMe} from '../../../test/builders';
import {
  errorResponse,
  pendingResponse,
  timeoutFailure,
} from '../../../test/fakes/FakeApi';
import {defaultRoutes} from '../../../test/fakes/defaultRoutes';
import {FakeBilling} from '../../../test/fakes/FakeBilling';
import {FakePurchaseServer} from '../../../test/fakes/FakePurchaseServer';
import {pressButton} from '../../../test/interactions';
import {advanceTime} from '../../../test/live';
import {
  getCurrentRoute,
  renderApp,
  type TestOptions,
} from '../../../test/renderApp';

const BUY_LABEL = 'Buy 12 credits for £5.99';

let billing: FakeBilling;
let server: FakePurchaseServer;

beforeEach(() => {
  billing = new FakeBilling();
  server = new FakePurchaseServer();
});

function renderBuyCredits(options: TestOptions = {}) {
  return renderApp({
    route: 'BuyCredits',
    services: {billing},
    ...options,
    routes: {...server.routes, ...options.routes},
  });
}

async function findPackLabels() {
  const options = await screen.findAllByRole('radio');
  return options.map(option => option.props.accessibilityLabel);
}

describe('packs', () => {
  test('lists each pack with its price and its price per track', async () => {
    await renderBuyCredits();

    expect(await findPackLabels()).toEqual([
      '5 credits, £2.99, £0.60 a track',
      '12 credits, £5.99, £0.50 a track',
      '30 credits, £12.99, £0.43 a track, Best value',
    ]);
  });

  test('offers only what the store sells, at the price of the store', async () => {
    billing.packs = [
      {
        packId: 'credits_5',
        displayPrice: '€3.49',
        price: 3.49,
        currency: 'EUR',
      },
    ];

    await renderBuyCredits();

    expect(await findPackLabels()).toEqual(['5 credits, €3.49, €0.70 a track']);
  });

  test('requests the packs of the venue', async () => {
    const {api} = await renderBuyCredits({params: {venueId: 'venue-7'}});

    expect(api.getRequests('GET /credit-packs')[0]?.query).toEqual({
      venueId: 'venue-7',
    });
  });

  test('shows the balance', async () => {
    await renderBuyCredits({routes: {'GET /me': buildMe({creditBalance: 4})}});

    expect(await screen.findByLabelText('Balance: 4 credits')).toBeVisible();
  });

  test('shows a skeleton while the packs load', async () => {
    await renderBuyCredits({routes: {'GET /credit-packs': pendingResponse}});

    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  });

  test('loads the packs on retry after an error', async () => {
    const {api} = await renderBuyCredits({
      routes: {'GET /credit-packs': timeoutFailure},
    });
    api.on('GET /credit-packs', defaultRoutes['GET /credit-packs']!);

    await pressButton('Try again');

    expect(await findPackLabels()).toHaveLength(3);
  });

  test('offers a retry in place of Buy while the store is unavailable', async () => {
    billing.isAvailable = false;
    await renderBuyCredits();
    expect(
      await screen.findByText('Your app store isn’t available'),
    ).toBeVisible();
    billing.isAvailable = true;

    await pressButton('Try again');

    expect(await screen.findByRole('button', {name: BUY_LABEL})).toBeEnabled();
  });

  test('disables Buy while the device is offline', async () => {
    const {services} = await renderBuyCredits();

    await act(async () => services.connectivity.setOnline(false));

    expect(await screen.findByRole('button', {name: BUY_LABEL})).toBeDisabled();
  });

  test('says that the device is offline when no packs have loaded', async () => {
    await renderBuyCredits({isOffline: true});

    expect(await screen.findByText('Reconnect to buy credits.')).toBeVisible();
  });
});

describe('buying', () => {
  test('buys the selected pack for the signed-in patron', async () => {
    await renderBuyCredits();
    fireEvent.press(await screen.findByRole('radio', {name: /^5 credits/}));

    await pressButton('Buy 5 credits for £2.99');

    expect(billing.purchaseCalls).toEqual([
      {packId: 'credits_5', patronId: 'patron-1'},
    ]);
  });

  test('shows the added credits and the new balance', async () => {
    await renderBuyCredits();

    await pressButton(BUY_LABEL);

    expect(await screen.findByText('12 credits added')).toBeVisible();
    expect(await screen.findByText('Balance: 12 credits')).toBeVisible();
  });

  test('goes back after a purchase', async () => {
    await renderBuyCredits();
    await pressButton(BUY_LABEL);
    await screen.findByText('12 credits added');

    await advanceTime(2000);

    expect(getCurrentRoute()?.name).toBe('Discover');
  });

  test('disables the button while the payment sheet is open', async () => {
    billing.outcome = 'unanswered';
    await renderBuyCredits();

    await pressButton(BUY_LABEL);

    expect(
      screen.getByRole('button', {name: 'Waiting for payment…'}),
    ).toBeDisabled();
  });

  test('disables the button while the server verifies the receipt', async () => {
    server.failure = pendingResponse;
    await renderBuyCredits();

    await pressButton(BUY_LABEL);

    expect(
      screen.getByRole('button', {name: 'Adding your credits…'}),
    ).toBeDisabled();
  });

  test.each([
    ['cancel', 'Purchase cancelled'],
    ['failure', 'The payment didn’t go through'],
    ['pending', 'Your payment needs approval'],
  ] as const)('adds no credits after %s', async (outcome, expectedTitle) => {
    billing.outcome = outcome;
    await renderBuyCredits();

    await pressButton(BUY_LABEL);

    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(screen.getByLabelText('Balance: 0 credits')).toBeVisible();
  });

  test('succeeds when a pending purchase is approved', async () => {
    billing.outcome = 'pending';
    await renderBuyCredits();
    await pressButton(BUY_LABEL);

    await act(async () => billing.approvePendingPurchase('credits_12'));

    expect(await screen.findByText('12 credits added')).toBeVisible();
  });

  test('gives the reason for a refused receipt', async () => {
    server.failure = () => errorResponse(422, 'receipt_revoked');
    await renderBuyCredits();

    await pressButton(BUY_LABEL);

    expect(
      await screen.findByText('The store cancelled or refunded this purchase.'),
    ).toBeVisible();
  });
});

describe('a payment that is not credited yet', () => {
  test('is credited on retry without a second payment', async () => {
    server.failure = timeoutFailure;
    await renderBuyCredits();
    await pressButton(BUY_LABEL);
    server.failure = null;

    await pressButton('Add my credits');

    expect(await screen.findByText('12 credits added')).toBeVisible();
    expect(billing.purchaseCalls).toHaveLength(1);
  });

  test('selects the pack that was paid for', async () => {
    server.failure = timeoutFailure;
    billing.addTransaction('credits_5');

    await renderBuyCredits();

    expect(
      await screen.findByRole('radio', {name: /^5 credits/, checked: true}),
    ).toBeVisible();
  });

  test('replaces Buy when it dates from an earlier launch', async () => {
    server.failure = () => errorResponse(503, 'store_unavailable');
    billing.addTransaction('credits_5');

    await renderBuyCredits();

    expect(await screen.findByText('Paid, but not added yet')).toBeVisible();
    expect(screen.queryByRole('button', {name: BUY_LABEL})).toBeNull();
  });
});

describe('Restore purchases', () => {
  test('adds the credits of an unfinished transaction', async () => {
    await renderBuyCredits();
    billing.addTransaction('credits_30');

    await pressButton('Restore purchases');

    expect(await screen.findByText('30 credits added')).toBeVisible();
  });

  test('says when there is nothing to restore', async () => {
    await renderBuyCredits();

    await pressButton('Restore purchases');

    expect(await screen.findByText('Nothing to restore')).toBeVisible();
  });

  test('says when the server does not answer for a refused receipt', async () => {
    server.failure = () => errorResponse(422, 'receipt_invalid');
    billing.addTransaction('credits_5');
    await renderBuyCredits();
    server.failure = timeoutFailure;

    await pressButton('Restore purchases');

    expect(
      await screen.findByText('Couldn’t check your purchases'),
    ).toBeVisible();
  });

  test('says when the store does not answer', async () => {
    await renderBuyCredits();
    billing.isAvailable = false;

    await pressButton('Restore purchases');

    expect(
      await screen.findByText('Couldn’t check your purchases'),
    ).toBeVisible();
  });
});
