import { varianceOf } from "@milkshed/domain/loads";
import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";
import { describeVariance } from "./varianceWords";

interface VarianceNoticeProps {
  ticketLbs: number;
  scaleLbs: number;
  /** Added when the difference is past the limit. */
  advice?: string;
}

export function VarianceNotice({
  ticketLbs,
  scaleLbs,
  advice,
}: VarianceNoticeProps): ReactElement {
  const variance = varianceOf(ticketLbs, scaleLbs);
  return (
    <Notice
      tone={variance.flagged ? "warn" : "ok"}
      title={describeVariance(variance)}
      body={variance.flagged ? advice : undefined}
    />
  );
}
