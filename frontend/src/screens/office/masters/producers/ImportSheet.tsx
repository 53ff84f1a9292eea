import {
  importProducers,
  previewImport,
} from "@milkshed/domain/endpoints/master-files";
import { farmTemplate } from "@milkshed/domain/files/farm-columns";
import { formatNumber, plural } from "@milkshed/domain/format";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { FactRow } from "@/components/FactRow";
import { RowList } from "@/components/office/RowList";
import { Sheet } from "@/components/Sheet";
import { Txt } from "@/components/Txt";
import { useCall } from "@/hooks/useUser";
import { useWrite } from "@/hooks/useWrite";
import { saveCsv } from "@/services/files";
import { showToast } from "@/stores/toast";
import { FileChooser } from "../parts/FileChooser";
import { useFilePreview } from "../parts/useFilePreview";
import { ImportReview } from "./ImportReview";

export function ImportSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const call = useCall();
  const write = useWrite("masters");
  const upload = useFilePreview((body) => call(previewImport, { body }));
  const { preview } = upload;
  const ready =
    preview !== null &&
    preview.problems.length === 0 &&
    preview.changes.length > 0;

  const apply = (): Promise<void> =>
    upload.confirm(async ({ fingerprint }, { bytes }) => {
      const { added, changed } = await write(importProducers, {
        query: { fingerprint },
        body: bytes,
      });
      showToast({
        title: "Import finished",
        body: `${plural(added, "record")} added, ${formatNumber(changed)} changed`,
      });
      onClose();
    });

  return (
    <Sheet
      visible
      title="Import producers and tanks"
      subtitle="Nothing is saved until you have seen what will change"
      width={780}
      error={upload.failure}
      cancelLabel="Cancel"
      onClose={onClose}
      footer={
        <ActionButton
          label="Import all"
          icon="checkmark"
          disabled={!ready}
          onPress={apply}
        />
      }
    >
      <FileChooser {...upload} />
      {preview ? <ImportReview preview={preview} /> : <Instructions />}
    </Sheet>
  );
}

function Instructions(): ReactElement {
  return (
    <>
      <Txt tone="soft">
        Use a CSV file with one line for each tank. Producers are matched by
        number and tanks by barcode. A blank cell changes nothing, and nothing
        is ever removed.
      </Txt>
      <RowList>
        <FactRow
          label="Producer number"
          value="On every line. Format it as text to keep its zeros"
        />
        <FactRow
          label="Name, Latitude, Longitude"
          value="For each new producer"
        />
        <FactRow label="Tank barcode" value="For each tank" />
        <FactRow
          label="Tank name, Stick unit, Capacity lbs"
          value="Optional. A stick is in inches, mm or number"
        />
      </RowList>
      <ActionButton
        label="Download the template"
        icon="download-outline"
        variant="link"
        style={styles.template}
        onPress={() =>
          saveCsv("producers.csv", new TextEncoder().encode(farmTemplate))
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ template: { alignSelf: "flex-start" } });
