import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";
import type { TokenVault } from "./tokenVault";

const KEY = "milkshed.tokens";

// The location task needs the tokens while the phone is locked.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceVault: TokenVault = {
  usesCookie: false,
  read: async () => JSON.parse((await getItemAsync(KEY, options)) ?? "null"),
  write: (tokens) => setItemAsync(KEY, JSON.stringify(tokens), options),
  clear: () => deleteItemAsync(KEY, options),
};
