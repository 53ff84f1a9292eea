export { default as HaulerApp } from "@/screens/hauler/HaulerApp";
export { default as OfficeApp } from "@/screens/office/OfficeApp";
