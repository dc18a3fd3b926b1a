import { createStore } from '../store';

export interface Sound {
  /** Does nothing if the sound is already playing. */
  play(): Promise<void>;
  stop(): void;
  release(): void;
}

/** True while the browser or the system refuses to play sound. */
export const soundBlockedStore = createStore(false);
