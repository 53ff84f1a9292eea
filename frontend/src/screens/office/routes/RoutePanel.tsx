import { getRoute, type StopProgress } from "@milkshed/domain/endpoints/routes";
import { formatLbs, joinWithDots, plural } from "@milkshed/domain/format";
import { formatDay } from "@milkshed/domain/time";
import { type ReactElement, useState } from "react";
import { ActionButton } from "@/components/ActionButton";
import { Caption } from "@/components/Caption";
import { FactRow } from "@/components/FactRow";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { PendingPanel } from "@/components/office/PendingPanel";
import { RowList } from "@/components/office/RowList";
import { SidePanel } from "@/components/office/SidePanel";
import { StopRow } from "@/components/office/StopRow";
import { useServerData } from "@/hooks/useServerData";
import { ActiveSwitch } from "./ActiveSwitch";
import { MoveStopSheet } from "./MoveStopSheet";
import { RepeatSheet } from "./RepeatSheet";
import { RoutePill } from "./routeColumns";
import { expectedTotal, overflowWords, pickedUpLbs } from "./routeFigures";
import { RouteSheet } from "./RouteSheet";

const WIDTH = 410;

export function RoutePanel({
  id,
  onClose,
}: {
  id: string;
  onClose: () => void;
}): ReactElement {
  const {
    data: route,
    error,
    refetch,
  } = useServerData(getRoute, { params: { id } }, ["routes", "masters"]);
  const [task, setTask] = useState<"edit" | "repeat" | StopProgress | null>(
    null,
  );
  if (!route)
    return (
      <PendingPanel
        title="Route"
        width={WIDTH}
        {...{ error, refetch, onClose }}
      />
    );

  const sheet = { route, onClose: () => setTask(null) };
  return (
    <SidePanel
      title={route.name}
      subtitle={joinWithDots(route.haulerName, formatDay(route.date))}
      badge={<RoutePill route={route} />}
      width={WIDTH}
      onClose={onClose}
      footer={
        <>
          <ActionButton
            label="Edit"
            icon="create-outline"
            onPress={() => setTask("edit")}
            style={{ flexGrow: 1 }}
          />
          <ActionButton
            label="Repeat"
            variant="outline"
            onPress={() => setTask("repeat")}
          />
          <ActiveSwitch route={route} />
        </>
      }
    >
      {route.overflow && (
        <Notice
          tone="warn"
          icon="water-outline"
          {...overflowWords(route.overflow)}
        />
      )}
      <RowList>
        <FactRow label="Picked up" value={formatLbs(pickedUpLbs(route))} />
        <FactRow
          label="Expected in all"
          value={
            expectedTotal(route) > 0
              ? formatLbs(expectedTotal(route))
              : "Not known yet"
          }
        />
        <FactRow label="Usual plant" value={route.plantName ?? "Any"} />
        <FactRow
          label="Repeats"
          value={
            route.repeatsUntil ? `Until ${formatDay(route.repeatsUntil)}` : "No"
          }
        />
      </RowList>
      <Caption>{plural(route.progress.length, "stop")}</Caption>
      <RowList>
        {route.progress.map((stop, index) => (
          <StopRow
            key={stop.producerId}
            stop={stop}
            number={index + 1}
            action={
              stop.status === "pending" && (
                <IconButton
                  icon="swap-horizontal"
                  tone="link"
                  label={`Move ${stop.producerName} to another route`}
                  onPress={() => setTask(stop)}
                />
              )
            }
          />
        ))}
      </RowList>
      {task === "edit" && <RouteSheet date={route.date} {...sheet} />}
      {task === "repeat" && <RepeatSheet {...sheet} />}
      {typeof task === "object" && task && (
        <MoveStopSheet stop={task} {...sheet} />
      )}
    </SidePanel>
  );
}
