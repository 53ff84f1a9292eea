import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { space } from "@/constants/metrics";
import { canShare, printHtml, shareHtml } from "@/services/printer";

interface PrintButtonsProps {
  printLabel: string;
  /** The accessible name of the Share button. */
  shareLabel: string;
  /** The name of the shared PDF, without its extension. */
  fileName: string;
  renderHtml: () => string;
  /** True when printing is the screen's main action. */
  primary?: boolean;
}

export function PrintButtons({
  printLabel,
  shareLabel,
  fileName,
  renderHtml,
  primary = false,
}: PrintButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      <ActionButton
        variant={primary ? "primary" : "outline"}
        compact={!primary}
        icon="print-outline"
        label={printLabel}
        onPress={() => printHtml(renderHtml())}
        style={styles.print}
      />
      {canShare && (
        <ActionButton
          variant="outline"
          compact={!primary}
          icon="share-outline"
          label="Share"
          aria-label={shareLabel}
          onPress={() => shareHtml(renderHtml(), fileName)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  print: { flex: 1 },
});
