import type { HeldItem } from "@milkshed/domain/endpoints/held";
import { Refusal } from "@milkshed/domain/refusals";
import type { OperationRow } from "../db/schema/operations";

type Cause = Pick<HeldItem, "code" | "message">;

const PARENT_SETTLED: Cause = {
  code: "parent_settled",
  message: "The item that this was waiting for has been settled.",
};

/**
 * Why `row` is held now. Its stored `parent_held` is out of date once `row.waitingOn`
 * is null, and would stop the office from releasing it.
 */
export function describeCause(
  row: Pick<OperationRow, "code" | "message" | "waitingOn" | "handedBy">,
): Cause {
  if (row.code !== "parent_held" || row.waitingOn)
    return { code: row.code ?? "invalid", message: row.message ?? "" };
  if (!row.handedBy) return PARENT_SETTLED;
  const { code, message } = new Refusal("handed_over");
  return { code, message };
}
