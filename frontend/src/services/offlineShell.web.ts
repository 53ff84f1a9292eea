import { showToast } from "@/stores/toast";

const WORKER = "/service-worker.js";

function offerUpdate(): void {
  showToast({
    title: "Milkshed has been updated",
    body: "Tap to use the new version now.",
    tone: "info",
    onPress: () => window.location.reload(),
  });
}

async function installOrUpdate(): Promise<void> {
  const installed = await navigator.serviceWorker.getRegistration();
  if (installed) return void (await installed.update());
  // Only a finished build has the worker. The bundler's own server answers with a page.
  const { headers } = await fetch(WORKER, { method: "HEAD" });
  if (headers.get("content-type")?.includes("javascript"))
    await navigator.serviceWorker.register(WORKER);
}

/** Has the browser keep the app's files, and looks for a newer build at each return to the page. */
export function keepAppOffline(): void {
  if (!("serviceWorker" in navigator)) return;
  if (navigator.serviceWorker.controller)
    navigator.serviceWorker.addEventListener("controllerchange", offerUpdate);

  // With no signal this fails, and the next return or reconnection tries again.
  const check = (): void => void installOrUpdate().catch(() => undefined);
  window.addEventListener("online", check);
  document.addEventListener(
    "visibilitychange",
    () => document.hidden || check(),
  );
  check();
}
