import { useCallback, useLayoutEffect, useRef } from "react";

/** Returns a function with a fixed identity that calls the latest `callback`. */
export function useStableCallback<Argument>(
  callback: ((argument: Argument) => void) | undefined,
): (argument: Argument) => void {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((argument) => latestCallback.current?.(argument), []);
}
