import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import * as NativeSplash from 'expo-splash-screen';

import {App} from './App';
import {buildMe} from './test/builders';
import {createTestServices} from './test/renderApp';

jest.mock('expo-splash-screen', () => ({hide: jest.fn()}));

test('opens Welcome and hides the splash on a fresh install', async () => {
  render(<App services={createTestServices().services} />);

  await screen.findByRole('button', {name: 'Register'});

  expect(NativeSplash.hide).toHaveBeenCalled();
});

describe('when a component throws', () => {
  async function renderCrashedApp() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const {services} = createTestServices();
    jest
      .spyOn(services.authBrowser, 'subscribeToLinks')
      .mockImplementationOnce(() => {
        throw new Error('Subscription failed');
      });
    render(<App services={services} />);
    const restartButton = await screen.findByRole('button', {
      name: 'Restart Jukepin',
    });
    return {restartButton, services};
  }

  test('reports the error', async () => {
    const {services} = await renderCrashedApp();

    expect(services.crashReporter.reports).toEqual([
      {message: 'Subscription failed', context: 'render'},
    ]);
  });

  test('Restart starts the app again', async () => {
    const {restartButton} = await renderCrashedApp();

    fireEvent.press(restartButton);

    expect(await screen.findByText('Register')).toBeOnTheScreen();
  });

  test('Restart removes cached records and keeps the session', async () => {
    const {restartButton} = await renderCrashedApp();
    await AsyncStorage.multiSet([
      ['jukepin:v1:slice:session', '{"token":null,"pendingSignIn":null}'],
      ['jukepin:v1:query:getMe', '{}'],
    ]);

    fireEvent.press(restartButton);
    await screen.findByText('Register');

    expect(await AsyncStorage.getAllKeys()).toEqual([
      'jukepin:v1:slice:session',
    ]);
  });
});

test('stops writing to storage once it is unmounted', async () => {
  const {api, services} = createTestServices();
  let answerMe = () => {};
  api.on(
    'GET /me',
    () => new Promise(resolve => (answerMe = () => resolve(buildMe()))),
  );
  await AsyncStorage.setItem('jukepin:v1:slice:session', '{"token":"token-1"}');
  render(<App services={services} />);
  await waitFor(() => expect(api.getRequests('GET /me')).toHaveLength(1));

  screen.unmount();
  await act(async () => answerMe());

  expect(await AsyncStorage.getItem('jukepin:v1:query:getMe')).toBeNull();
});
