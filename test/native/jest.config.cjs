const { join } = require("node:path");

/** The app as each phone platform resolves and compiles it. */
const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: join(module.path, "../.."),
  roots: ["test/native", "frontend/src"],
  testMatch: ["<rootDir>/test/native/*.test.{ts,tsx}"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/frontend/src/$1" },
  setupFiles: [
    "react-native-gesture-handler/jestSetup",
    "<rootDir>/test/native/native-modules.ts",
  ],
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        presets: ["babel-preset-expo"],
        caller: { name: "metro", bundler: "metro", platform },
        // Jest loads CommonJS, so a lazy import has to become a require.
        plugins: ["@babel/plugin-transform-dynamic-import"],
      },
    ],
  },
});

module.exports = {
  projects: ["ios", "android"].map(projectFor),
  testTimeout: 180_000,
};
