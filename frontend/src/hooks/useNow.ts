import { useEffect, useState } from "react";
import { useRuntime } from "./useRuntime";

/** The current time in milliseconds, renewed at an interval so that ages and dates stay true. */
export function useNow(every = 30_000): number {
  const { services } = useRuntime();
  const [now, setNow] = useState(() => services.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(services.now()), every);
    return () => clearInterval(timer);
  }, [services, every]);
  return now;
}
