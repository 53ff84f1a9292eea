import type { ReactElement } from "react";
import { Platform } from "react-native";
import { useStore } from "zustand";
import { ActionButton } from "@/components/ActionButton";
import type { IconName } from "@/components/Icon";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Panel } from "@/components/Panel";
import { StatusPill } from "@/components/StatusPill";
import { useHauler } from "@/hooks/useHauler";
import type { LocationPermission } from "@/services/location";
import { explainLocation } from "../tracking/LocationExplainerSheet";
import { type PermissionStatus, usePermission } from "./usePermission";

const locationRows: Record<
  LocationPermission,
  { status: PermissionStatus; off?: string }
> = {
  always: { status: "granted" },
  whileOpen: {
    status: "unasked",
    off: "Only while the app is open. Choose “Always”, so that the office sees the truck with the screen off.",
  },
  unasked: { status: "unasked" },
  denied: { status: "denied" },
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
        off="Off. Tickets save without a position and are flagged."
        {...locationRows[location]}
        onFix={explainLocation}
      />
      <PermissionRow
        icon="camera-outline"
        name="Camera"
        on="Scans tanks and sample vials"
        off="Off. Codes have to be typed."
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
        off="Off. Messages show only in the app."
        status={alerts.status}
        onFix={alerts.request}
      />
    </Panel>
  );
}

interface PermissionRowProps {
  icon: IconName;
  name: string;
  status: PermissionStatus;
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
  if (status !== "denied" && status !== "unasked") {
    const pill = {
      granted: <StatusPill label="Allowed" tone="ok" />,
      unavailable: <StatusPill label="Not available" />,
      checking: null,
    }[status];
    return (
      <ListRow
        role="group"
        aria-label={name}
        leading={<IconChip icon={icon} />}
        title={name}
        subtitle={on}
        trailing={pill}
      />
    );
  }

  // A page cannot open its browser's settings, so it says where to look.
  const inBrowser = Platform.OS === "web";
  const blocked = status === "denied";
  const action = blocked && !inBrowser ? "Open settings" : "Allow";
  return (
    <ListRow
      role="group"
      aria-label={name}
      leading={<IconChip icon={icon} tone="warn" />}
      title={name}
      subtitle={
        blocked && inBrowser
          ? `${off} Unblock it in the browser’s site settings first.`
          : off
      }
      trailing={
        <ActionButton
          compact
          variant="outline"
          label={action}
          aria-label={`${action}: ${name}`}
          onPress={onFix}
        />
      }
    />
  );
}
