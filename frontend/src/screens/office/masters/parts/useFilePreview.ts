import { useState } from "react";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { pickCsv, type PickedFile } from "@/services/files";

export interface FilePreview<Preview> {
  file: PickedFile | null;
  preview: Preview | null;
  /** Why the file could not be read or saved. */
  failure: string | null;
  busy: boolean;
  choose: () => Promise<void>;
  /** Runs the step that saves the file. If that fails, the preview is made afresh. */
  confirm: (
    save: (preview: Preview, file: PickedFile) => Promise<void>,
  ) => Promise<void>;
}

/** A CSV that the user picks and the server reads, so that they see what it holds before anything is saved. */
export function useFilePreview<Preview>(
  read: (bytes: Uint8Array) => Promise<Preview>,
): FilePreview<Preview> {
  const [file, setFile] = useState<PickedFile | null>(null);
  const [preview, setPreview] = useState<Preview | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const { running, run } = useSingleFlight(setFailure);

  async function choose(): Promise<void> {
    const picked = await pickCsv();
    if (!picked) return;
    await run(async () => {
      setFile(picked);
      setPreview(null);
      setFailure(null);
      setPreview(await read(picked.bytes));
    });
  }

  const confirm: FilePreview<Preview>["confirm"] = (save) =>
    run(async () => {
      if (!file || !preview) return;
      setFailure(null);
      try {
        await save(preview, file);
      } catch (error) {
        setPreview(await read(file.bytes));
        throw error;
      }
    });

  return { file, preview, failure, busy: running, choose, confirm };
}
