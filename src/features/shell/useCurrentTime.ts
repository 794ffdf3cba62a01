import { useEffect, useState } from 'react';

import { useServices } from '../../services';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the current time for relative dates. It refreshes periodically and on foregrounding. */
export function useCurrentTime(): Date {
  const services = useServices();
  const [now, setNow] = useState(() => services.getCurrentTime());

  useEffect(() => {
    const refreshTime = () => setNow(services.getCurrentTime());
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribe = services.subscribeToForeground(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [services]);

  return now;
}
