import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from "expo-secure-store";

import { secureStore } from "./secure-store";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test("stores a value so that a background task can read it while the phone is locked", async () => {
  await secureStore.setItem("install-id", "1");
  expect(setItemAsync).toHaveBeenCalledWith("install-id", "1", {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
