import type { Fix, LocationPermission, LocationService } from "./location";

const REPEAT_EVERY = 5000;
/** A longer gap between repeats means that the page was asleep. */
const ASLEEP_AFTER = 30_000;

/** Safari says "prompt" even after the user has answered, so the last answer is kept. */
let answer: LocationPermission = "unasked";
let stopWatching: (() => void) | null = null;

function noteFailure(error: GeolocationPositionError): void {
  answer = error.code === error.PERMISSION_DENIED ? "denied" : "always";
}

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  if (state === "prompt") return answer;
  return state === "granted" ? "always" : "denied";
}

/**
 * A browser reports a position only when it changes. So the last one still holds, and is repeated,
 * for as long as the watch has not failed and the page has stayed in view.
 */
function watch(onFixes: (fixes: Fix[]) => void): () => void {
  let standing: GeolocationCoordinates | null = null;
  let awakeAt = Date.now();

  function report(): void {
    if (!standing) return;
    const { latitude: lat, longitude: lng, speed, accuracy } = standing;
    onFixes([{ lat, lng, speed, accuracy, at: Date.now() }]);
  }

  function subscribe(): number {
    standing = null;
    return navigator.geolocation.watchPosition(
      ({ coords }) => {
        standing = coords;
        report();
      },
      (error) => {
        standing = null;
        noteFailure(error);
        onFixes([]);
      },
      { enableHighAccuracy: true, maximumAge: 0 },
    );
  }

  let watchId = subscribe();
  const timer = setInterval(() => {
    if (document.hidden) return;
    if (Date.now() - awakeAt > ASLEEP_AFTER) {
      navigator.geolocation.clearWatch(watchId);
      watchId = subscribe();
    }
    awakeAt = Date.now();
    report();
  }, REPEAT_EVERY);

  return () => {
    clearInterval(timer);
    navigator.geolocation.clearWatch(watchId);
  };
}

export const deviceLocation: LocationService = {
  getPermission,

  async requestPermission() {
    await new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject, {
        maximumAge: Infinity,
        timeout: REPEAT_EVERY,
      }),
    ).then(() => (answer = "always"), noteFailure);
    return getPermission();
  },

  async start(onFixes) {
    stopWatching ??= watch(onFixes);
  },

  async stop() {
    stopWatching?.();
    stopWatching = null;
  },
};
