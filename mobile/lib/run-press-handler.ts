import type { GestureResponderEvent } from 'react-native';

export type PressHandler = (event: GestureResponderEvent) => void;

/** A phone shows the pressed state when the finger lands, so nothing needs to wait. */
export function runPressHandler(handler: PressHandler, event: GestureResponderEvent): void {
  handler(event);
}
