import type { ReactElement } from "react";
import { SyncBanner } from "../sync/SyncBanner";

export function UnsyncedWarning(): ReactElement {
  return (
    <SyncBanner body="Your work is saved on this phone. Find a signal before you put it away." />
  );
}
