import { expect, jest, test } from "@jest/globals";
import * as SecureStore from "expo-secure-store";
import { deviceVault } from "@/services/deviceVault";

jest.mock("expo-secure-store", (): Partial<typeof SecureStore> => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
const secureStore = jest.mocked(SecureStore);

test("tokens are written so that a locked phone can read them", async () => {
  await deviceVault.write({ refreshToken: "token" });
  expect(secureStore.setItemAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    '{"refreshToken":"token"}',
    { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  );
});

test("read returns null when no tokens are stored", async () => {
  secureStore.getItemAsync.mockResolvedValueOnce(null);
  expect(await deviceVault.read()).toBeNull();
});

test("read rejects when the keychain fails", async () => {
  secureStore.getItemAsync.mockRejectedValueOnce(new Error("Locked"));
  await expect(deviceVault.read()).rejects.toThrow("Locked");
});
