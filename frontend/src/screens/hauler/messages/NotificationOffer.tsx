import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";
import { useHauler } from "@/hooks/useHauler";
import { usePermission } from "../settings/usePermission";

/** Asks for notifications where their use is plain. After a firm no, only Settings brings it up. */
export function NotificationOffer(): ReactElement | null {
  const { status, request } = usePermission(useHauler().notifications);
  if (status !== "unasked") return null;
  return (
    <Notice
      icon="notifications-outline"
      title="Hear when dispatch writes"
      action={{ label: "Turn on", onPress: request }}
    />
  );
}
