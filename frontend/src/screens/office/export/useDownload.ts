import {
  type Batch,
  type BatchFile,
  batchFileName,
  getDeliveryFile,
  getTicketFile,
} from "@milkshed/domain/endpoints/exports";
import { useState } from "react";
import { useCall } from "@/hooks/useUser";
import { saveCsv } from "@/services/files";

const endpoints = { tickets: getTicketFile, deliveries: getDeliveryFile };

export interface Download {
  /** The last download, while it runs or if it failed. */
  current: { batchId: string; file: BatchFile; failed: boolean } | null;
  start: (batch: Batch, file: BatchFile) => Promise<void>;
}

export function useDownload(): Download {
  const call = useCall();
  const [current, setCurrent] = useState<Download["current"]>(null);

  async function start(batch: Batch, file: BatchFile): Promise<void> {
    const download = { batchId: batch.id, file, failed: false };
    setCurrent(download);
    try {
      const bytes = await call(endpoints[file], { params: { id: batch.id } });
      await saveCsv(batchFileName(batch, file), bytes);
      setCurrent((latest) => (latest === download ? null : latest));
    } catch {
      setCurrent({ ...download, failed: true });
    }
  }

  return { current, start };
}
