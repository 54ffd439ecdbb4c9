import { useEffect, useState } from 'react';

import { useAppStateChange } from '../../providers/useAppStateChange';

/** A time in the current day. It changes at midnight, and when the app changes state. */
export function useToday(): Date {
  const [today, setToday] = useState(() => new Date());
  useAppStateChange(() => setToday(new Date()));
  useEffect(() => {
    const midnight = new Date(today.getFullYear(), today.getMonth(), today.getDate() + 1);
    const timer = setTimeout(() => setToday(new Date()), midnight.getTime() - Date.now());
    return () => clearTimeout(timer);
  }, [today]);
  return today;
}
