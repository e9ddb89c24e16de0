import { useEffect, useState } from 'react';

const ENTRANCE_MS = 600;

/** Turns true once a screen has had time to draw and enter, which is when it may load its extras. */
export function useHasSettled(): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), ENTRANCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return settled;
}
