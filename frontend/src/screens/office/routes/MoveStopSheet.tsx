import {
  listRouteNames,
  moveStop,
  type RouteProgress,
  type StopProgress,
} from "@milkshed/domain/endpoints/routes";
import { joinWithDots } from "@milkshed/domain/format";
import type { ReactElement } from "react";
import { FormPicker } from "@/components/FormPicker";
import { FormSheet } from "@/components/office/FormSheet";
import { useServerForm } from "@/forms/useServerForm";
import { useServerData } from "@/hooks/useServerData";
import { useWrite } from "@/hooks/useWrite";
import { showToast } from "@/stores/toast";
import * as z from "zod";

interface MoveStopSheetProps {
  route: RouteProgress;
  stop: StopProgress;
  onClose: () => void;
}

const schema = z.object({ toRouteId: z.string().min(1, "Pick a route") });

export function MoveStopSheet({
  route,
  stop,
  onClose,
}: MoveStopSheetProps): ReactElement {
  const write = useWrite("routes");
  const { data } = useServerData(
    listRouteNames,
    { query: { date: route.date } },
    ["routes"],
  );
  const others = data?.routes.filter(({ id }) => id !== route.id);

  const state = useServerForm(
    schema,
    { toRouteId: "" },
    async ({ toRouteId }) => {
      await write(moveStop, {
        params: { id: route.id },
        body: { producerId: stop.producerId, toRouteId },
      });
      showToast({ title: "Stop moved", body: stop.producerName });
      onClose();
    },
  );

  return (
    <FormSheet
      title={`Move ${stop.producerName}`}
      subtitle={`From ${route.name}`}
      saveLabel="Move stop"
      state={state}
      onClose={onClose}
    >
      <FormPicker
        control={state.form.control}
        name="toRouteId"
        label="To route"
        hint={
          others?.length === 0
            ? "This day has no other route. Plan one first."
            : "It becomes that route’s last stop."
        }
        options={
          others?.map(({ id, name, haulerName }) => ({
            value: id,
            label: joinWithDots(name, haulerName),
          })) ?? []
        }
      />
    </FormSheet>
  );
}
