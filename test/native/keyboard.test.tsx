import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { KeyboardSafeView } from '@/components/ui/KeyboardSafeView';

const WINDOW_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;
const SYSTEM_BARS_HEIGHT = 72;

async function emitKeyboardEvent(change: 'Show' | 'Hide', screenY: number) {
  const eventName = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`;
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } }));
}

test('the padding for the keyboard is removed in full when it closes', async () => {
  await renderAsync(<KeyboardSafeView testID="view" />);
  const layout = { y: 0, height: WINDOW_HEIGHT };
  await fireEventAsync(screen.getByTestId('view'), 'layout', { persist: jest.fn(), nativeEvent: { layout } });
  await emitKeyboardEvent('Show', WINDOW_HEIGHT - KEYBOARD_HEIGHT);
  expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });

  await emitKeyboardEvent('Hide', WINDOW_HEIGHT - SYSTEM_BARS_HEIGHT);

  expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: 0 });
});
