import { getDocumentAsync } from "expo-document-picker";
import { readBytes, saveBytes } from "./fileAccess";

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

// Android and Windows each have their own name for a CSV.
const csvTypes = [
  "text/csv",
  "text/comma-separated-values",
  "text/tab-separated-values",
  "text/plain",
  "application/vnd.ms-excel",
];

/** Null when the user picks nothing. */
export async function pickCsv(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: csvTypes, base64: false });
  const asset = assets?.[0];
  return asset ? { name: asset.name, bytes: await readBytes(asset) } : null;
}

/** A download in a browser, and the share sheet on a phone. */
export function saveCsv(fileName: string, bytes: Uint8Array): Promise<void> {
  return saveBytes(fileName, bytes, "text/csv");
}
