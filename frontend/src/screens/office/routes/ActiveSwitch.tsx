import {
  type RouteProgress,
  updateRoute,
} from "@milkshed/domain/endpoints/routes";
import { formatDay } from "@milkshed/domain/time";
import { type ReactElement, useState } from "react";
import { ActionButton } from "@/components/ActionButton";
import { CheckBox } from "@/components/CheckBox";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { useWrite } from "@/hooks/useWrite";

/** Takes a route off its hauler's phone, or puts it back. */
export function ActiveSwitch({
  route,
}: {
  route: RouteProgress;
}): ReactElement {
  const write = useWrite("routes");
  const [asking, setAsking] = useState(false);
  const [laterToo, setLaterToo] = useState(false);

  async function setActive(active: boolean): Promise<void> {
    await write(updateRoute, {
      params: { id: route.id },
      body: { active, laterToo },
    });
    setAsking(false);
  }

  if (!route.active)
    return (
      <ActionButton
        label="Reactivate"
        variant="outline"
        onPress={() => setActive(true)}
      />
    );
  return (
    <>
      <ActionButton
        label="Deactivate"
        variant="outline"
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        danger
        visible={asking}
        title={`Deactivate ${route.name}?`}
        body={`It leaves ${route.haulerName}’s phone. Tickets already made on it are kept.`}
        confirmLabel="Deactivate"
        onConfirm={() => setActive(false)}
        onClose={() => setAsking(false)}
      >
        {route.repeatsUntil && (
          <CheckBox
            label={`Its repeats too, up to ${formatDay(route.repeatsUntil)}`}
            checked={laterToo}
            onChange={setLaterToo}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
