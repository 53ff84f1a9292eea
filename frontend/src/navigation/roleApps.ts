export { PortalLinkScreen as OfficeApp } from "@/screens/auth/PortalLinkScreen";
export { default as HaulerApp } from "@/screens/hauler/HaulerApp";
