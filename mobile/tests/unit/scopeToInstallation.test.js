import { createMemoryStorage } from "@fyraften/dev/standIns/createMemoryStorage";
import { scopeToInstallation } from "../../src/services/scopeToInstallation";

async function createUsedPhone() {
  const keychain = createMemoryStorage();
  const storage = createMemoryStorage();
  const secureStorage = scopeToInstallation(keychain, storage);
  await Promise.all([
    secureStorage.setItem("token", "secret"),
    secureStorage.setItem("pin", "2719")
  ]);
  return { keychain, storage };
}

test("a restart keeps the keychain's values", async () => {
  const { keychain, storage } = await createUsedPhone();

  expect(await scopeToInstallation(keychain, storage).getItem("token")).toBe("secret");
});

test("the first read after a reinstall finds the whole keychain emptied", async () => {
  const { keychain } = await createUsedPhone();

  const token = await scopeToInstallation(keychain, createMemoryStorage()).getItem("token");

  expect([token, keychain.entries.size]).toEqual([null, 0]);
});

test.each(["getItem", "setItem"])(
  "a failing storage.%s does not empty the keychain",
  async (method) => {
    const { keychain } = await createUsedPhone();
    const storage = { ...createMemoryStorage(), [method]: () => Promise.reject(new Error("full")) };

    expect(await scopeToInstallation(keychain, storage).getItem("pin")).toBe("2719");
  }
);
