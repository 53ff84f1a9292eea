import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";
import { useHaul, useHauler } from "@/hooks/useHauler";

/** What the office changed in the routes. Each stays until the hauler has seen it. */
export function RouteNotices(): ReactElement[] {
  const hauler = useHauler();
  return useHaul().notices.map(({ id, text }) => (
    <Notice
      key={id}
      icon="trail-sign-outline"
      title={text}
      action={{ label: "Got it", onPress: () => hauler.dismissNotice(id) }}
    />
  ));
}
