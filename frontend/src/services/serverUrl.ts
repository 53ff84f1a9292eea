import Constants from "expo-constants";

/** The dairy's server, as named when the app was built. */
export function serverUrl(): string {
  const url: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof url !== "string" || !url)
    throw new Error(
      "Set MILKSHED_SERVER_URL to the server's address, and build the app again.",
    );
  return url.replace(/\/$/, "");
}
