import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {TAB_ROLE} from '../src/components/tabRole';

/** Presses the last button named `name`, so a sheet's button wins over the row that opened it. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', {name});
  await act(async () => {
    fireEvent.press(buttons[buttons.length - 1]);
  });
}

export function findTab(name: string) {
  return screen.findByRole(TAB_ROLE, {name});
}

export async function pressTab(name: string) {
  fireEvent.press(await findTab(name));
}

/** Call it before rendering. Returns a function that presses Android's back button. */
export function installFakeBackButton() {
  const handlers = new Set<() => boolean | null | undefined>();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_type, handler) => {
      const handleBack = () =>
        handler({type: 'hardwareBackPress', timeStamp: 0});
      handlers.add(handleBack);
      return {remove: () => void handlers.delete(handleBack)};
    });

  // The handler that was added last is asked first.
  return () =>
    act(
      async () => void [...handlers].reverse().some(handleBack => handleBack()),
    );
}
