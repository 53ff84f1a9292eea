import { Asset } from "expo-asset";
import decoder from "zxing-wasm/reader/zxing_reader.wasm";

// The decoder is kept for as long as it is given the same overrides.
const overrides = { locateFile: () => Asset.fromModule(decoder).uri };

/** Points expo-camera's decoder at our own copy, in place of a CDN's, and loads it. */
export async function loadDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } =
    await import("barcode-detector");
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // Forget the failure, so that the next scan tries again.
    purgeZXingModule();
    throw error;
  }
}
