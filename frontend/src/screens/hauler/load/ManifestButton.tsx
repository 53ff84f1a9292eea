import { dayOf } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { truckName } from "@/day/names";
import { useDairy } from "@/hooks/useDairy";
import { useHaul } from "@/hooks/useHauler";
import { manifestPage } from "@/printing/manifest";
import type { LoadView } from "@/sync/views";
import { PrintButtons } from "../PrintButtons";

export function ManifestButton({ load }: { load: LoadView }): ReactElement {
  const haul = useHaul();
  const dairy = useDairy();
  return (
    <PrintButtons
      printLabel="Manifest"
      shareLabel="Share manifest"
      fileName={`Manifest ${truckName(haul, load.truckId)} ${dayOf(load.createdAt, dairy.timeZone)}`}
      renderHtml={() => manifestPage({ ...haul, dairy }, load)}
    />
  );
}
