import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { soundBlockedStore, type Sound } from './sound-state';

/** `asset` is an imported sound file. */
export function createSound(asset: number | string, isLooping: boolean): Sound {
  const player = createAudioPlayer(asset);
  player.loop = isLooping;
  let isStopped = false;

  function stop(): void {
    isStopped = true;
    player.pause();
  }

  return {
    async play() {
      isStopped = false;
      if (player.playing) return;
      try {
        await Promise.all([
          setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }),
          player.seekTo(0),
        ]);
        if (!isStopped) player.play();
        soundBlockedStore.set(false);
      } catch {
        // iOS refuses the audio session during a phone call.
        soundBlockedStore.set(true);
      }
    },
    stop,
    release() {
      stop();
      player.release();
    },
  };
}
