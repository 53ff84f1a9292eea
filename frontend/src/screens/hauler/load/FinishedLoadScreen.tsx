import { joinWithDots } from "@milkshed/domain/format";
import { formatMoment } from "@milkshed/domain/time";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { StatusPill } from "@/components/StatusPill";
import { loadLooks } from "@/constants/statuses";
import { truckName } from "@/day/names";
import { useHaul } from "@/hooks/useHauler";
import type { HaulerParams } from "@/navigation/params";
import { LoadContents } from "./LoadContents";

export function FinishedLoadScreen({
  navigation,
  route,
}: NativeStackScreenProps<HaulerParams, "FinishedLoad">): ReactElement {
  const haul = useHaul();
  const load = haul.loads.find(({ id }) => id === route.params?.loadId);
  return (
    <Screen
      title="Finished load"
      subtitle={
        load &&
        joinWithDots(
          truckName(haul, load.truckId),
          formatMoment(load.closedAt ?? load.createdAt, haul.dairy.timeZone),
        )
      }
      trailing={load && <StatusPill {...loadLooks[load.status]} />}
      onBack={navigation.goBack}
    >
      {load ? (
        <LoadContents load={load} />
      ) : (
        <EmptyState
          icon="water-outline"
          title="This load is not on this phone"
          body="The office has every earlier load."
        />
      )}
    </Screen>
  );
}
