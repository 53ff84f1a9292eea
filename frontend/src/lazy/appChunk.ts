import "./noEval";

export { logIn, logOut, refreshAccess } from "@milkshed/domain/endpoints/auth";
export * from "@/navigation/roleApps";
export * from "@/runtime/openHauler";
export * from "@/screens/auth/authForms";
export * from "@/services/httpClient";
