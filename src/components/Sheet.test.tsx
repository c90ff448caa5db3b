import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {useState} from 'react';
import {Modal} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {Sheet} from './Sheet';
import {Text} from './Text';

async function renderOpenSheet({dismissible = true} = {}) {
  const onDismiss = jest.fn();
  const onClosed = jest.fn();

  function Host() {
    const [visible, setVisible] = useState(true);
    onDismiss.mockImplementation(() => setVisible(false));
    return (
      <Sheet
        visible={visible}
        dismissible={dismissible}
        onDismiss={onDismiss}
        onClosed={onClosed}>
        <Text>Content</Text>
      </Sheet>
    );
  }

  render(<Host />);
  await screen.findByText('Content');
  return {onDismiss, onClosed};
}

function pressAndroidBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

function dragDown(translationY: number, velocityY = 0) {
  act(() =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      {state: State.BEGAN},
      {state: State.ACTIVE, translationY},
      {state: State.END, translationY, velocityY},
    ]),
  );
}

function waitUntilClosed() {
  return waitFor(() => expect(screen.queryByText('Content')).toBeNull());
}

test('closes on Android back', async () => {
  await renderOpenSheet();

  pressAndroidBack();

  await waitUntilClosed();
});

test('closes on a tap on the backdrop', async () => {
  await renderOpenSheet();

  fireEvent.press(screen.getByRole('button', {name: 'Dismiss'}));

  await waitUntilClosed();
});

test.each([
  ['a long drag', 150, 0],
  ['a short flick', 40, 1500],
])('closes after %s', async (_name, translationY, velocityY) => {
  await renderOpenSheet();

  dragDown(translationY, velocityY);

  await waitUntilClosed();
});

test('stays open after a short, slow drag', async () => {
  const {onDismiss} = await renderOpenSheet();

  dragDown(40);

  expect(onDismiss).not.toHaveBeenCalled();
});

test('ignores Android back while not dismissible', async () => {
  const {onDismiss} = await renderOpenSheet({dismissible: false});

  pressAndroidBack();

  expect(onDismiss).not.toHaveBeenCalled();
});

test('calls onClosed once, after closing', async () => {
  const {onClosed} = await renderOpenSheet();

  pressAndroidBack();
  await waitUntilClosed();

  expect(onClosed).toHaveBeenCalledTimes(1);
});

test("does not depend on the library's animated height", async () => {
  await renderOpenSheet();

  expect(screen.getByTestId('AnimatedView')).toHaveStyle({height: '100%'});
});
