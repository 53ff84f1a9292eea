import { formatNumber } from "@milkshed/domain/format";
import { useState, type ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { labelsPage, type Label } from "@/printing/labels";
import { printHtml } from "@/services/printer";
import { showToast } from "@/stores/toast";

interface PrintLabelsButtonProps {
  label?: string;
  compact?: boolean;
  getLabels: () => Label[] | Promise<Label[]>;
}

export function PrintLabelsButton({
  label = "Print label",
  compact,
  getLabels,
}: PrintLabelsButtonProps): ReactElement {
  const [progress, setProgress] = useState<string | null>(null);

  async function print(): Promise<void> {
    const labels = await getLabels();
    if (labels.length === 0)
      return showToast({
        tone: "info",
        title: "This list has no labels to print",
      });
    const page = labelsPage(labels, (drawn) =>
      setProgress(
        `Drawing ${formatNumber(drawn)} of ${formatNumber(labels.length)}`,
      ),
    );
    await printHtml(await page.finally(() => setProgress(null)));
  }

  return (
    <ActionButton
      label={progress ?? label}
      icon="barcode-outline"
      variant="outline"
      compact={compact}
      onPress={print}
    />
  );
}
