import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDebouncedValue } from './useDebouncedValue';

interface SearchState {
  text: string;
  setText: (text: string) => void;
  /** `text`, trimmed, once typing pauses. */
  q: string;
}

/** The text of a search field that a link can fill through the `q` parameter. */
export function useSearchParam(): SearchState {
  const { q: linkedText } = useLocalSearchParams<{ q?: string }>();
  const [text, setText] = useState(linkedText ?? '');
  useEffect(() => {
    if (!linkedText) return;
    setText(linkedText);
    // The screen stays mounted, so the same link would otherwise have no effect a second time.
    router.setParams({ q: undefined });
  }, [linkedText]);
  return { text, setText, q: useDebouncedValue(text.trim()) };
}
