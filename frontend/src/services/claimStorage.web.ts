// After a reload, the old page lets go of its lock a moment after the new one starts.
const LOCK_WAIT = 2000;

let claimed = false;

/** Takes the lock and keeps it for as long as the page lives. */
function takeLock(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request(
        "milkshed-storage",
        { signal: AbortSignal.timeout(LOCK_WAIT) },
        () => {
          resolve(true);
          return new Promise(() => undefined);
        },
      )
      .catch(() => resolve(false));
  });
}

/** Only one tab can have the database open, and a browser may clear storage that nobody asked it to keep. */
export async function claimStorage(): Promise<void> {
  if (!window.isSecureContext) {
    throw new Error(
      "A browser keeps tickets only for an address that starts with https. Ask the office for that address.",
    );
  }
  claimed ||= await takeLock();
  if (!claimed) {
    throw new Error(
      "Milkshed is already open in another tab. Use that tab, or close it and try again.",
    );
  }
  // Firefox asks the user, so the answer is not waited for.
  navigator.storage.persist().catch(() => undefined);
}
