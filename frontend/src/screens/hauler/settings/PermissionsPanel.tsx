import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { ActionButton } from "@/components/ActionButton";
import type { IconName } from "@/components/Icon";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Panel } from "@/components/Panel";
import { StatusPill } from "@/components/StatusPill";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { useHauler } from "@/hooks/useHauler";
import type { LocationPermission } from "@/services/location";
import { explainLocation } from "../tracking/LocationExplainerSheet";
import { type PermissionStatus, usePermission } from "./usePermission";

type Status = PermissionStatus | "limited";

const pills: Record<Status, ReactElement | null> = {
  checking: null,
  granted: <StatusPill label="Allowed" tone="ok" />,
  limited: <StatusPill label="Limited" tone="warn" />,
  unasked: <StatusPill label="Off" tone="warn" />,
  denied: <StatusPill label="Blocked" tone="warn" />,
  unavailable: <StatusPill label="Not found" />,
};

const locationRows: Record<
  LocationPermission,
  { status: Status; off?: string }
> = {
  always: { status: "granted" },
  whileOpen: {
    status: "limited",
    off: "Choose “Always”, so that the office sees the truck with the screen off.",
  },
  unasked: { status: "unasked" },
  denied: {
    status: "denied",
    off: "Allow precise location, or tickets save without a position and are flagged.",
  },
};

export function PermissionsPanel(): ReactElement {
  const { tracker, scanner, notifications } = useHauler();
  const location = useStore(tracker.store, (state) => state.permission);
  const camera = usePermission(scanner);
  const alerts = usePermission(notifications);

  return (
    <Panel divided>
      <PermissionRow
        icon="location-outline"
        name="Location"
        on="Shared only while you are on shift"
        off="Tickets save without a position and are flagged."
        {...locationRows[location]}
        onFix={explainLocation}
      />
      <PermissionRow
        icon="camera-outline"
        name="Camera"
        on="Scans tanks and sample vials"
        off="Codes have to be typed."
        status={camera.status}
        onFix={() =>
          camera.status === "denied" && scanner.openSettings
            ? scanner.openSettings()
            : camera.request()
        }
      />
      <PermissionRow
        icon="notifications-outline"
        name="Notifications"
        on="For messages from dispatch"
        off="Messages show only in the app."
        status={alerts.status}
        onFix={alerts.request}
      />
    </Panel>
  );
}

interface PermissionRowProps {
  icon: IconName;
  name: string;
  status: Status;
  /** What the permission is for, and what follows from going without it. */
  on: string;
  off: string;
  onFix: () => unknown;
}

function PermissionRow({
  icon,
  name,
  status,
  on,
  off,
  onFix,
}: PermissionRowProps): ReactElement {
  const blocked = status === "denied";
  const fixable = blocked || status === "unasked" || status === "limited";
  // A page cannot open its browser's settings, so it says where to look.
  const inBrowser = Platform.OS === "web";

  return (
    <View role="group" aria-label={name} style={styles.permission}>
      <ListRow
        flush
        leading={<IconChip icon={icon} tone={fixable ? "warn" : "brand"} />}
        title={name}
        subtitle={fixable ? off : on}
        trailing={pills[status]}
      />
      {blocked && inBrowser && (
        <Txt variant="small" tone="soft">
          First unblock it in the browser’s site settings.
        </Txt>
      )}
      {fixable && (
        <ActionButton
          compact
          variant="outline"
          label={`Allow ${name.toLowerCase()}`}
          icon={blocked && !inBrowser ? "open-outline" : undefined}
          onPress={onFix}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  permission: { gap: space.sm, paddingVertical: space.md },
});
