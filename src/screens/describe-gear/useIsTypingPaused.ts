import { useEffect, useState } from 'react';

export const TYPING_PAUSE_MS = 800;

/** Whether `text` has not changed for `TYPING_PAUSE_MS`. */
export function useIsTypingPaused(text: string): boolean {
  const [settledText, setSettledText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettledText(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settledText === text;
}
