import type { ReviewState } from "@milkshed/domain/records/ticket";
import type { StatusLook } from "@/constants/statuses";

export const reviewLooks: Record<ReviewState, StatusLook> = {
  new: { label: "New", tone: "info" },
  approved: { label: "Approved", tone: "ok" },
  rejected: { label: "Rejected", tone: "danger" },
  exported: { label: "Exported", tone: "brand" },
};
