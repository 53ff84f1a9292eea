import { useEffect } from "react";

/** While `enabled` is true, the browser asks before it reloads or closes the page. */
export function useUnloadWarning(enabled: boolean): void {
  useEffect(() => {
    if (!enabled) return;
    const requestConfirmation = (event: BeforeUnloadEvent): void =>
      event.preventDefault();
    window.addEventListener("beforeunload", requestConfirmation);
    return () =>
      window.removeEventListener("beforeunload", requestConfirmation);
  }, [enabled]);
}
