import {screen, waitFor} from '@testing-library/react-native';

import {pressButton} from '../../../test/interactions';
import {renderQueueSheet} from '../../../test/renderBrowse';

describe('a change while the sheet is open', () => {
  test('to paid withdraws Confirm until the price is reviewed', async () => {
    const {changeVenue} = await renderQueueSheet({creditBalance: 5});

    await changeVenue({mode: 'paid'});

    expect(
      await screen.findByText(
        'Tracks here now cost 1 credit. You haven’t been charged.',
      ),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Confirm'})).toBeNull();
  });

  test('to paid charges the new price after its review', async () => {
    const {api, changeVenue} = await renderQueueSheet({creditBalance: 5});
    await changeVenue({mode: 'paid'});

    await pressButton('Review the new price');
    await pressButton('Confirm');
    await screen.findByText('You’re in the queue');

    expect(api.getRequests('POST /queue')[0]?.body).toMatchObject({
      expectedCredits: 1,
    });
  });

  test('to paid with a balance of 0 offers credits', async () => {
    const {changeVenue} = await renderQueueSheet();
    await changeVenue({mode: 'paid'});

    await pressButton('Review the new price');

    expect(screen.getByRole('button', {name: 'Buy credits'})).toBeOnTheScreen();
  });

  test('to free says that nothing is charged', async () => {
    const {changeVenue} = await renderQueueSheet({
      live: {mode: 'paid'},
      creditBalance: 5,
    });

    await changeVenue({mode: 'free'});

    expect(
      await screen.findByText(
        'Tracks here are now free. You haven’t been charged.',
      ),
    ).toBeOnTheScreen();
  });

  test('to offline withdraws Confirm', async () => {
    const {changeVenue} = await renderQueueSheet();

    await changeVenue({online: false});

    await waitFor(() =>
      expect(screen.queryByRole('button', {name: 'Confirm'})).toBeNull(),
    );
  });
});
