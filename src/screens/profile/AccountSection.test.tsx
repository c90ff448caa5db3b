import {act, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {
  buildCheckIn,
  buildMe,
  buildPage,
  buildPurchase,
  buildRequestRecord,
} from '../../../test/builders';
import {
  errorResponse,
  pendingResponse,
  timeoutFailure,
} from '../../../test/fakes/FakeApi';
import {pressButton, pressTab} from '../../../test/interactions';
import {renderApp, restartApp, type TestOptions} from '../../../test/renderApp';
import {signedIn, signedOut} from '../../features/auth/sessionSlice';

async function openSheet(rowName: string, options: TestOptions = {}) {
  const context = await renderApp({
    route: 'Profile',
    ...options,
    routes: {'POST /auth/logout': null, 'DELETE /me': null, ...options.routes},
  });
  await screen.findByText('Your balance');
  await pressButton(rowName);
  return context;
}

describe('Log out', () => {
  test('names the venue whose check-in will end', async () => {
    await openSheet('Log out', {me: buildMe({checkIn: buildCheckIn()})});

    expect(
      screen.getByText(/checks you out of Harbour Lounge/),
    ).toBeOnTheScreen();
  });

  test('promises no check-out while the device is offline', async () => {
    const {services} = await openSheet('Log out', {
      me: buildMe({checkIn: buildCheckIn()}),
    });

    await act(async () => services.connectivity.setOnline(false));

    expect(screen.queryByText(/checks you out/)).toBeNull();
  });

  test('revokes the token', async () => {
    const {api} = await openSheet('Log out');

    await pressButton('Log out');

    expect(api.getRequests('POST /auth/logout')[0].headers.authorization).toBe(
      'Bearer token-1',
    );
  });

  test('returns to Welcome without waiting for the server', async () => {
    await openSheet('Log out', {
      routes: {'POST /auth/logout': pendingResponse},
    });

    await pressButton('Log out');

    expect(screen.getByRole('button', {name: 'Register'})).toBeOnTheScreen();
  });

  test('lasts across a restart', async () => {
    await openSheet('Log out');
    await pressButton('Log out');

    await restartApp();

    expect(screen.getByRole('button', {name: 'Register'})).toBeOnTheScreen();
  });

  test('shows the next patron nothing of the previous one', async () => {
    const {api, store} = await openSheet('Log out', {
      me: buildMe({displayName: 'Mira', creditBalance: 7}),
      routes: {'GET /me/requests': buildPage([buildRequestRecord()])},
    });
    await pressButton('Log out');
    api.on('GET /me', pendingResponse);
    api.on('GET /me/requests', pendingResponse);

    await act(async () => store.dispatch(signedIn({token: 'token-2'})));
    await pressTab('Profile');
    await screen.findByText('No purchases yet');

    expect(screen.queryByText(/Mira|7 credits|Saltwater/)).toBeNull();
  });
});

describe('Delete account', () => {
  test('states the credits that will be lost', async () => {
    await openSheet('Delete account', {me: buildMe({creditBalance: 4})});

    expect(screen.getByText('You will lose 4 credits')).toBeOnTheScreen();
  });

  test('mentions no credits at a balance of 0', async () => {
    await openSheet('Delete account');

    expect(screen.queryByText(/You will lose/)).toBeNull();
  });

  test('deletes nothing when cancelled', async () => {
    const {api} = await openSheet('Delete account');

    await pressButton('Keep my account');

    await waitFor(() =>
      expect(screen.queryByText('Delete your account?')).toBeNull(),
    );
    expect(api.getRequests('DELETE /me')).toEqual([]);
  });

  test('credits an unfinished purchase and asks again', async () => {
    const {api, services} = await openSheet('Delete account');
    services.billing.addTransaction('credits_5');
    api.on('POST /purchases', buildPurchase());
    api.on('GET /me', buildMe({creditBalance: 5}));

    await pressButton('Delete my account');

    expect(
      await screen.findByText('You will lose 5 credits'),
    ).toBeOnTheScreen();
    expect(api.getRequests('DELETE /me')).toEqual([]);
  });

  test('deletes on the second confirmation although the store keeps a credited purchase', async () => {
    const {api, services} = await openSheet('Delete account');
    services.billing.addTransaction('credits_5');
    jest.spyOn(services.billing, 'finish').mockRejectedValue(new Error());
    api.on('POST /purchases', buildPurchase());
    await pressButton('Delete my account');

    await pressButton('Delete my account');

    expect(api.getRequests('DELETE /me')).toHaveLength(1);
  });

  describe('with a paid purchase that cannot be credited', () => {
    async function confirmOnce() {
      const context = await openSheet('Delete account');
      context.services.billing.addTransaction('credits_5');
      context.api.on(
        'POST /purchases',
        errorResponse(503, 'store_unavailable'),
      );
      await pressButton('Delete my account');
      return context;
    }

    test('warns of the loss in place of deleting', async () => {
      const {api} = await confirmOnce();

      expect(
        screen.getByText('A payment hasn’t been credited yet'),
      ).toBeOnTheScreen();
      expect(api.getRequests('DELETE /me')).toEqual([]);
    });

    test('deletes once the patron accepts the loss', async () => {
      const {api} = await confirmOnce();

      await pressButton('Delete anyway');

      expect(api.getRequests('DELETE /me')).toHaveLength(1);
    });
  });

  test('deletes the account while the store is unavailable', async () => {
    const {api, services} = await openSheet('Delete account');
    services.billing.isAvailable = false;

    await pressButton('Delete my account');

    expect(api.getRequests('DELETE /me')).toHaveLength(1);
  });

  test('shows progress', async () => {
    await openSheet('Delete account', {
      routes: {'DELETE /me': pendingResponse},
    });

    await pressButton('Delete my account');

    expect(screen.getByRole('button', {name: 'Deleting…'})).toBeBusy();
  });

  test('confirms the deletion on Welcome', async () => {
    await openSheet('Delete account');

    await pressButton('Delete my account');

    expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
  });

  test('confirms the deletion when the socket closes before the response', async () => {
    const {api, store} = await openSheet('Delete account');
    api.on('DELETE /me', () => {
      store.dispatch(signedOut({reason: 'expired'}));
      return null;
    });

    await pressButton('Delete my account');

    expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
  });

  test('does not claim a deletion when the token is refused', async () => {
    await openSheet('Delete account', {
      routes: {'DELETE /me': errorResponse(401, 'invalid_token')},
    });

    await pressButton('Delete my account');

    expect(screen.getByText('Your session expired')).toBeOnTheScreen();
  });

  test('speaks a failure', async () => {
    await openSheet('Delete account', {
      routes: {'DELETE /me': timeoutFailure()},
    });

    await pressButton('Delete my account');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('took too long'),
    );
  });

  test('shows a failure and allows another try', async () => {
    await openSheet('Delete account', {
      routes: {'DELETE /me': timeoutFailure()},
    });

    await pressButton('Delete my account');

    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Delete my account'}),
    ).toBeEnabled();
  });
});
