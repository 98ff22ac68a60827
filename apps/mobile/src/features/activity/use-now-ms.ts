import { MINUTE_MS } from '@restaurant-list/core/time';
import { useEffect, useState } from 'react';

/** Returns the current time, updated once a minute. */
export function useNowMs(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
