import { soundBlockedStore, type Sound } from './sound-state';

/** Uses the audio element directly, because expo-audio hides the autoplay policy's refusal. */
export function createSound(assetUrl: string, isLooping: boolean): Sound {
  const audio = new Audio(assetUrl);
  // The element loops by itself; timers would be throttled in a background tab.
  audio.loop = isLooping;

  async function play(): Promise<void> {
    try {
      await audio.play();
      soundBlockedStore.set(false);
    } catch (error) {
      // AbortError means that playback was allowed, then paused before it began.
      soundBlockedStore.set(!(error instanceof DOMException && error.name === 'AbortError'));
    }
  }

  function stop(): void {
    audio.pause();
    audio.currentTime = 0;
  }

  /** Tests the autoplay policy inaudibly. During a click, it also unlocks this element in Safari. */
  function probeAutoplay(): void {
    if (!audio.paused) return;
    void play();
    stop();
  }

  probeAutoplay();
  window.addEventListener('click', probeAutoplay, { capture: true, once: true });
  return {
    play,
    stop,
    release() {
      stop();
      window.removeEventListener('click', probeAutoplay, { capture: true });
    },
  };
}
