import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {List} from './List';

function renderRow({item}: {item: string}) {
  return <Text>{item}</Text>;
}

function findLayoutHandler(text: string) {
  let element = screen.getByText(text).parent;
  while (element && !element.props.onLayout) {
    element = element.parent;
  }
  return element?.props.onLayout;
}

// FlashList finishes its first layout on a timer, which these tests do not run.

afterEach(() => jest.restoreAllMocks());

test('ignores a late layout event of a removed row', () => {
  render(<List data={['a', 'b', 'c']} renderItem={renderRow} />);
  const handleLayout = findLayoutHandler('c');

  screen.rerender(<List data={['a']} renderItem={renderRow} />);

  expect(() =>
    handleLayout({nativeEvent: {layout: {width: 400, height: 70}}}),
  ).not.toThrow();
});

test('mounts again after a stale layout error during render', () => {
  let isLayoutStale = true;
  // React logs the error when the boundary catches it, just before the new mount.
  jest.spyOn(console, 'error').mockImplementation(() => {
    isLayoutStale = false;
  });
  function renderStaleRow(info: {item: string}) {
    if (isLayoutStale) {
      throw new Error('index out of bounds, not enough layouts');
    }
    return renderRow(info);
  }

  render(<List data={['a']} renderItem={renderStaleRow} />);

  expect(screen.getByText('a')).toBeOnTheScreen();
});

test('rethrows any other render error', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  function renderBrokenRow(): never {
    throw new Error('row is broken');
  }

  expect(() =>
    render(<List data={['a']} renderItem={renderBrokenRow} />),
  ).toThrow('row is broken');
});

test('passes a tap to a row while the keyboard is open', () => {
  render(<List testID="list" data={['a']} renderItem={renderRow} />);

  expect(screen.getByTestId('list')).toHaveProp(
    'keyboardShouldPersistTaps',
    'handled',
  );
});
