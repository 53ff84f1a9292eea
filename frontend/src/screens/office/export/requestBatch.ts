import { type Batch, runExport } from "@milkshed/domain/endpoints/exports";
import type { Period } from "@milkshed/domain/pay-periods";
import { SECOND } from "@milkshed/domain/time";
import { type CallServer, ServerError } from "@/services/server";

const PAUSE = 2 * SECOND;
const MOST_UNANSWERED = 3;

/**
 * Runs an export however long it takes. The server carries on after a timeout or a lost reply,
 * and answers the same id with the same batch, so asking again is safe.
 */
export async function requestBatch(
  call: CallServer,
  body: Period & { id: string },
): Promise<Batch> {
  for (let unanswered = 0; ;) {
    try {
      return await call(runExport, { body });
    } catch (error) {
      if (!(error instanceof ServerError)) throw error;
      const mayBeOurs = error.code === "export_running" && unanswered > 0;
      const mayBeLost = error.status === 0 && ++unanswered < MOST_UNANSWERED;
      if (!mayBeOurs && !mayBeLost) throw error;
    }
    await new Promise((resume) => setTimeout(resume, PAUSE));
  }
}
