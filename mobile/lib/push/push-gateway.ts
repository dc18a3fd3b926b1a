import type { PushMessage } from '@freguesia/core/api/notifications';

export interface PushEvent {
  /** `opened` means that the user tapped the message's notification. */
  type: 'received' | 'opened';
  message: PushMessage;
}

/** A permission not asked for yet is `allowed`, except on Android 13 and later, which reports it as blocked. */
export type PushPermission = 'allowed' | 'blocked' | 'unsupported';

export interface PushGateway {
  /** Registers the device for the signed-in user. Resolves to its token, or to null on failure. */
  register(): Promise<string | null>;
  /** Calls `listener` for each message, with or without permission, until the returned function is called. */
  onMessage(listener: (event: PushEvent) => void): () => void;
  /** Sets whether messages are shown as notifications. Enabling asks for the system's permission. */
  setEnabled(isEnabled: boolean): void;
  readPermission(): Promise<PushPermission>;
}

/** The system's notification centre. */
export interface Notifier {
  readPermission: PushGateway['readPermission'];
  /** Prompts unless the permission is granted or permanently denied. */
  requestPermission(): Promise<void>;
  /** Does nothing without permission. */
  show(message: PushMessage): Promise<void>;
  onTap(listener: (message: PushMessage) => void): () => void;
  dismissAll(): Promise<void>;
}

/** Where a gateway's messages come from. */
export interface MessageSource {
  register: PushGateway['register'];
  subscribe(listener: (message: PushMessage) => void): () => void;
}

/** A gateway that shows the messages of `source` through `notifier`. */
export function createPushGateway(source: MessageSource, notifier: Notifier): PushGateway {
  let isEnabled = false;
  return {
    register: source.register,
    readPermission: notifier.readPermission,
    setEnabled(value) {
      isEnabled = value;
      if (isEnabled) void notifier.requestPermission();
    },
    onMessage(listener) {
      const unsubscribeFromTaps = notifier.onTap((message) => listener({ type: 'opened', message }));
      const unsubscribeFromSource = source.subscribe((message) => {
        listener({ type: 'received', message });
        if (isEnabled && !message.isSilent) void notifier.show(message);
      });
      return () => {
        unsubscribeFromTaps();
        unsubscribeFromSource();
        // The next account on this device must not see them.
        void notifier.dismissAll();
      };
    },
  };
}
