import { useEffect, useMemo, useRef } from 'react';
import { createSound } from '@/lib/counter/sound';
import type { Sound } from '@/lib/counter/sound-state';

/** Loads an imported sound file for as long as the component is mounted. */
export function useSound(asset: number | string, { isLooping = false } = {}): Pick<Sound, 'play' | 'stop'> {
  const soundRef = useRef<Sound>(null);
  useEffect(() => {
    const sound = createSound(asset, isLooping);
    soundRef.current = sound;
    return () => {
      soundRef.current = null;
      sound.release();
    };
  }, [asset, isLooping]);
  return useMemo(
    () => ({ play: async () => soundRef.current?.play(), stop: () => soundRef.current?.stop() }),
    [],
  );
}
