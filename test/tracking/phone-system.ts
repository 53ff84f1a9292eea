/** Stands in for what the phone's system does behind expo-location and expo-task-manager. */
export const system = {
  appState: "active",
  foreground: "granted",
  background: "granted",
  /** The options of the running location task. */
  updates: null,
  task: async (_body) => {},
};

const answer = (status) => ({
  status,
  granted: status === "granted",
  canAskAgain: true,
});

export const expoLocation = {
  Accuracy: { High: 4 },
  ActivityType: { AutomotiveNavigation: 2 },
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: async () => answer(system.foreground),
  getBackgroundPermissionsAsync: async () => answer(system.background),
  requestForegroundPermissionsAsync: async () =>
    answer((system.foreground = "granted")),
  requestBackgroundPermissionsAsync: async () =>
    answer((system.background = "granted")),
  hasStartedLocationUpdatesAsync: async () => system.updates !== null,
  async startLocationUpdatesAsync(_name, options) {
    if (system.appState !== "active")
      throw new Error("A foreground service cannot start in the background");
    system.updates = options;
  },
  stopLocationUpdatesAsync: async () => void (system.updates = null),
};

export const expoTaskManager = {
  defineTask: (_name, task) => void (system.task = task),
};

export const reactNative = {
  Platform: { OS: "android" },
  AppState: {
    get currentState() {
      return system.appState;
    },
  },
};
