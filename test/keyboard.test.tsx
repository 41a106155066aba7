import { act, fireEventAsync, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, View } from 'react-native';
import { KeyboardAvoidingArea } from '@/components/ui/keyboard';

const WINDOW_HEIGHT = 800;
const HEADER_HEIGHT = 100;
const KEYBOARD_HEIGHT = 300;
const [SHOW_EVENT, HIDE_EVENT] = Platform.select({
  ios: ['keyboardWillShow', 'keyboardWillHide'],
  android: ['keyboardDidShow', 'keyboardDidHide'],
});

/** Renders an area that reaches from below the header to the bottom of the window. */
async function renderArea(props = {}) {
  const height = WINDOW_HEIGHT - HEADER_HEIGHT;
  View.prototype.measure.mockImplementation((callback) =>
    callback(0, 0, 390, height, 0, HEADER_HEIGHT),
  );
  render(<KeyboardAvoidingArea testID="area" {...props} />);
  const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } };
  await fireEventAsync(screen.root, 'layout', event);
  await fireEventAsync(screen.getByTestId('area'), 'layout', event);
}

function emitKeyboardEvent(name) {
  const endCoordinates = { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  return act(async () => DeviceEventEmitter.emit(name, { endCoordinates }));
}

test('an area below a header shrinks by the whole keyboard', async () => {
  await renderArea();

  await emitKeyboardEvent(SHOW_EVENT);

  expect(screen.getByTestId('area')).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

test('the keyboard covers the coverable height', async () => {
  await renderArea({ coverableHeight: 34 });

  await emitKeyboardEvent(SHOW_EVENT);

  expect(screen.getByTestId('area')).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT - 34 });
});

test('the area regains its height when the keyboard closes', async () => {
  await renderArea();
  await emitKeyboardEvent(SHOW_EVENT);

  await emitKeyboardEvent(HIDE_EVENT);

  expect(screen.getByTestId('area')).toHaveStyle({ paddingBottom: 0 });
});
