import { dayOf } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { truckName } from "@/day/names";
import { useDairy } from "@/hooks/useDairy";
import { useHaul } from "@/hooks/useHauler";
import { manifestPage } from "@/printing/manifest";
import { canShare, printHtml, shareHtml } from "@/services/printer";
import type { LoadView } from "@/sync/views";
import { TileRow } from "../TileRow";

export function ManifestButton({ load }: { load: LoadView }): ReactElement {
  const haul = useHaul();
  const dairy = useDairy();
  const page = (): string => manifestPage({ ...haul, dairy }, load);
  const title = `Manifest ${truckName(haul, load.truckId)} ${dayOf(load.createdAt, dairy.timeZone)}`;
  return (
    <TileRow>
      <ActionButton
        compact
        variant="outline"
        icon="print-outline"
        label="Manifest"
        onPress={() => printHtml(page())}
        style={styles.main}
      />
      {canShare && (
        <ActionButton
          compact
          variant="outline"
          icon="share-outline"
          label="Share"
          aria-label="Share manifest"
          onPress={() => shareHtml(page(), title)}
        />
      )}
    </TileRow>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
});
