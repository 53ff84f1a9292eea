import type { ReactElement } from "react";
import { useStore } from "zustand";
import { StatusPill } from "@/components/StatusPill";
import { useRuntime } from "@/hooks/useRuntime";

/** Whether the page is hearing of changes as they happen. */
export function LivePill(): ReactElement {
  const connected = useStore(useRuntime().live.store, (live) => live.connected);
  return connected ? (
    <StatusPill label="Live" tone="ok" icon="pulse" />
  ) : (
    <StatusPill label="Reconnecting" tone="warn" icon="cloud-offline-outline" />
  );
}
