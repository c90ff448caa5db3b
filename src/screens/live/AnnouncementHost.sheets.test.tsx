import {screen} from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import {buildRequestRecord} from '../../../test/builders';
import {pressButton} from '../../../test/interactions';
import {
  advanceTime,
  buildMeAfterCheckIn,
  installServerClock,
  rejectRequest,
  renderLive,
} from '../../../test/live';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const REFUND_TEXT = '1 credit refunded';
const request = buildRequestRecord({creditsSpent: 1});

installServerClock();

async function renderPendingRequest() {
  const context = await renderLive({requests: [request]});

  async function rejectPendingRequest() {
    const item = rejectRequest(request, 'Too loud');
    context.server.requests = [item];
    await context.emit({type: 'requestUpdated', item});
  }

  return {...context, rejectPendingRequest};
}

function queryRefund() {
  return screen.queryByText(REFUND_TEXT, {includeHiddenElements: true});
}

test('gives one haptic for an announcement that a sheet interrupts', async () => {
  const {rejectPendingRequest} = await renderPendingRequest();
  jest.mocked(Haptics.notificationAsync).mockClear();
  await rejectPendingRequest();

  await pressButton('Check out');
  await pressButton('Stay checked in');

  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

test('dismisses an announcement after its duration once the sheet has closed', async () => {
  const {rejectPendingRequest} = await renderPendingRequest();
  await pressButton('Check out');
  await rejectPendingRequest();

  await pressButton('Stay checked in');
  await advanceTime(10_000);

  expect(queryRefund()).toBeNull();
});

test('shows an announcement that arrived under a sheet once the sheet closes', async () => {
  const {rejectPendingRequest} = await renderPendingRequest();
  await pressButton('Check out');
  await rejectPendingRequest();
  await advanceTime(20_000);

  await pressButton('Stay checked in');

  expect(queryRefund()).toBeOnTheScreen();
});

test('shows an announcement again after a sheet has interrupted it', async () => {
  const {rejectPendingRequest} = await renderPendingRequest();
  await rejectPendingRequest();
  await pressButton('Check out');
  await advanceTime(20_000);

  await pressButton('Stay checked in');

  expect(queryRefund()).toBeOnTheScreen();
});

test('shows an announcement once the open sheet is unmounted', async () => {
  const {closeSocket, rejectPendingRequest, server} =
    await renderPendingRequest();
  await pressButton('Check out');
  await rejectPendingRequest();
  await advanceTime(20_000);

  server.me = buildMeAfterCheckIn('checked_out');
  await closeSocket(4403);

  expect(await screen.findByText(REFUND_TEXT)).toBeOnTheScreen();
});
