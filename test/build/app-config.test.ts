import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { promisify } from "node:util";
import { beforeAll, describe, expect, it } from "vitest";
import { palette } from "@/constants/palette";

const frontend = new URL("../../frontend/", import.meta.url);

async function readConfig(type: string, settings: Record<string, string>) {
  const { stdout } = await promisify(execFile)(
    "npx",
    ["expo", "config", "--type", type, "--json"],
    {
      cwd: frontend,
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_DOTENV: "1",
        GOOGLE_SERVICES_JSON: undefined,
        GOOGLE_SERVICES_PLIST: undefined,
        ...settings,
      },
    },
  );
  return JSON.parse(stdout);
}

describe("the phone build", () => {
  let config: Awaited<ReturnType<typeof readConfig>>;
  const plist = () => config._internal.modResults.ios.infoPlist;
  const manifest = () => config._internal.modResults.android.manifest.manifest;

  beforeAll(async () => {
    config = await readConfig("introspect", {
      MILKSHED_SERVER_URL: "https://milk.example.com",
    });
  });

  it("is Milkshed on phones and tablets, by day and night", () => {
    expect(config).toMatchObject({
      name: "Milkshed",
      scheme: "milkshed",
      ios: { bundleIdentifier: "com.milkshed.hauler", supportsTablet: true },
      android: { package: "com.milkshed.hauler" },
    });
    expect(plist().UIUserInterfaceStyle).toBe("Automatic");
  });

  it("carries the server's address, and allows plain HTTP only on the local network", () => {
    expect(config.extra.serverUrl).toBe("https://milk.example.com");
    expect(plist().NSAppTransportSecurity).toEqual({
      NSAllowsLocalNetworking: true,
    });
  });

  it("has every picture that it names", () => {
    const pictures =
      JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g) ?? [];
    expect(new Set(pictures).size).toBe(6);
    expect(
      pictures.filter((path) => !existsSync(new URL(path, frontend))),
    ).toEqual([]);
  });

  it("launches in the palette's colours", () => {
    const { colors, colorsNight } = config._internal.modResults.android;
    const color = (name: string, value: string) => ({ $: { name }, _: value });
    expect(colors.resources.color).toContainEqual(
      color("iconBackground", palette.day.brand),
    );
    expect(colors.resources.color).toContainEqual(
      color("splashscreen_background", palette.day.page),
    );
    expect(colorsNight.resources.color).toContainEqual(
      color("splashscreen_background", palette.night.page),
    );
  });

  it("asks an iPhone for the camera and location only, and says why", () => {
    const asked = Object.keys(plist())
      .filter((key) => key.endsWith("UsageDescription"))
      // The development client adds this one to find its bundler.
      .filter((key) => key !== "NSLocalNetworkUsageDescription");
    expect(asked.sort()).toEqual([
      "NSCameraUsageDescription",
      "NSLocationAlwaysAndWhenInUseUsageDescription",
      "NSLocationWhenInUseUsageDescription",
    ]);
    for (const key of asked)
      expect(plist()[key]).toMatch(/Milkshed .*(tank|ticket|truck)/);
    expect(plist().UIBackgroundModes).toContain("location");
  });

  it("has no push entitlement", () => {
    expect(config._internal.modResults.ios.entitlements).toEqual({});
  });

  it("asks Android for nothing that it does not use", () => {
    const declared: { $: Record<string, string> }[] =
      manifest()["uses-permission"];
    const asked = declared
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"]?.replace("android.permission.", ""));
    expect(asked.sort()).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "CAMERA",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
  });

  it("keeps the queue out of Android's backups", () => {
    expect(manifest().application[0].$["android:allowBackup"]).toBe("false");
  });

  it("sets up Firebase only when the dairy gives its Google services file", async () => {
    const firebase = [
      "@react-native-firebase/app",
      "@react-native-firebase/crashlytics",
    ];
    const withFile = await readConfig("public", {
      GOOGLE_SERVICES_JSON: "./google-services.json",
    });
    for (const plugin of firebase) {
      expect(config.plugins).not.toContain(plugin);
      expect(withFile.plugins).toContain(plugin);
    }
  });
});
