import type { DocumentPickerAsset } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export function readBytes({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  return new File(uri).bytes();
}

export async function saveBytes(
  fileName: string,
  bytes: Uint8Array,
  mimeType: string,
): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
