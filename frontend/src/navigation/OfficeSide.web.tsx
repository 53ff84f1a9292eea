import { lazySide } from "./lazySide";
import { officeLinking } from "./linking";

export const OfficeSide = lazySide(
  officeLinking,
  () => import("@/screens/office/OfficeApp"),
);
