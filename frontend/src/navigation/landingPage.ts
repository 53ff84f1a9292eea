import type { SessionState } from "@/runtime/runtime";

const KEY = "milkshed.wantedPage";

interface WantedPage {
  path: string;
  /** Whose page it was, when their session ended on it. */
  userId?: string;
}

/**
 * In a browser, keeps the page that was asked for while Sign-in shows, and puts it back in the address bar
 * before the user's navigator reads it. A phone's navigator asks the system for its opening link each time.
 */
export function chooseLandingPage(
  { user, expired }: SessionState,
  before: SessionState,
): void {
  const here = location.pathname + location.search;
  if (!user) {
    const interrupted = expired || !before.ready;
    const wanted: WantedPage = { path: here, userId: before.user?.id };
    if (interrupted && /^\/(hauler|office)\//.test(here))
      sessionStorage.setItem(KEY, JSON.stringify(wanted));
    return;
  }

  const { path = "", userId = user.id }: Partial<WantedPage> = JSON.parse(
    sessionStorage.getItem(KEY) ?? "{}",
  );
  sessionStorage.removeItem(KEY);
  const [side, home] =
    user.role === "hauler" ? ["/hauler/", "today"] : ["/office/", "map"];
  const pages = userId === user.id ? [here, path] : [here];
  const landing =
    pages.find((page) => page.startsWith(side) && page !== side) ?? side + home;
  if (landing !== here) history.replaceState(null, "", landing);
}
