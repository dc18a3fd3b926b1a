import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { soundBlockedStore, type Sound } from './sound-state';

/** `asset` is an imported sound file. */
export function createSound(asset: number | string, isLooping: boolean): Sound {
  let currentPlayer: AudioPlayer | undefined;

  function loadPlayer(): AudioPlayer {
    currentPlayer = createAudioPlayer(asset);
    currentPlayer.loop = isLooping;
    return currentPlayer;
  }

  async function play(): Promise<void> {
    if (currentPlayer?.playing) return;
    const needsRewind = currentPlayer !== undefined;
    const player = currentPlayer ?? loadPlayer();
    try {
      await Promise.all([
        setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }),
        needsRewind && player.seekTo(0),
      ]);
      // `stop` may have released the player meanwhile.
      if (player !== currentPlayer) return;
      player.play();
      soundBlockedStore.set(false);
    } catch {
      // iOS refuses the audio session during a phone call.
      if (player === currentPlayer) soundBlockedStore.set(true);
    }
  }

  /** Pausing is not enough: after the background or a call, expo-audio resumes any player that it interrupted. */
  function stop(): void {
    currentPlayer?.pause();
    currentPlayer?.remove();
    currentPlayer?.release();
    currentPlayer = undefined;
  }

  return { play, stop, release: stop };
}
