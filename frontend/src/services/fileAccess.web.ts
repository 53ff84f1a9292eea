import { MINUTE } from "@milkshed/domain/time";
import type { DocumentPickerAsset } from "expo-document-picker";

export async function readBytes({
  file,
}: DocumentPickerAsset): Promise<Uint8Array> {
  if (!file) throw new Error("This browser could not open the file.");
  return new Uint8Array(await file.arrayBuffer());
}

export async function saveBytes(
  fileName: string,
  bytes: Uint8Array,
  mimeType: string,
): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(
    new Blob([bytes.slice()], { type: mimeType }),
  );
  link.download = fileName;
  link.click();
  // Some browsers read the address only once the user has chosen a folder.
  setTimeout(() => URL.revokeObjectURL(link.href), 10 * MINUTE);
}
