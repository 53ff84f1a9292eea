import { SECOND } from "@milkshed/domain/time";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { Notice } from "@/components/Notice";
import { space } from "@/constants/metrics";
import { useRuntime } from "@/hooks/useRuntime";

/** Long enough for the socket to open, or to come straight back, unremarked. */
const GRACE = 3 * SECOND;

export function OfflineNotice(): ReactElement | null {
  const connected = useStore(useRuntime().live.store, (live) => live.connected);
  return connected ? null : <LateNotice />;
}

function LateNotice(): ReactElement | null {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), GRACE);
    return () => clearTimeout(timer);
  }, []);
  return due ? (
    <Notice
      tone="warn"
      icon="cloud-offline-outline"
      title="No connection. This page will catch up as soon as it is back."
      style={styles.notice}
    />
  ) : null;
}

const styles = StyleSheet.create({
  notice: { marginTop: space.md, marginHorizontal: space.md },
});
