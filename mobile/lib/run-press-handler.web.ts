import { flushSync } from 'react-dom';
import type { GestureResponderEvent } from 'react-native';
import type { PressHandler } from './run-press-handler';

/** Each of these runs a pending handler first, so that inputs take effect in their order. */
const FLUSH_EVENT_TYPES = ['pointerdown', 'keydown'];

/** After an input event, Chromium paints before it runs timers. */
function runInNextTask(action: () => void): void {
  const listeners = new AbortController();
  const timer = setTimeout(flushAction);
  for (const type of FLUSH_EVENT_TYPES)
    window.addEventListener(type, flushAction, { capture: true, signal: listeners.signal });

  function flushAction(): void {
    clearTimeout(timer);
    listeners.abort();
    // Renders at once, as inside a click, so that a second tap sees the state that the first one set.
    flushSync(action);
  }
}

/**
 * A mouse shows the pressed state while its button is down. A quick tap gets it only together with the
 * click, so `handler` yields first: a browser cannot paint while React renders.
 */
export function runPressHandler(handler: PressHandler, event: GestureResponderEvent): void {
  const { nativeEvent } = event;
  if (nativeEvent instanceof PointerEvent && nativeEvent.pointerType === 'touch')
    runInNextTask(() => handler(event));
  else handler(event);
}
