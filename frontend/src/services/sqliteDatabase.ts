import { openDatabaseAsync } from "expo-sqlite";
import { claimStorage } from "./claimStorage";
import type { LocalDatabase } from "./localDatabase";

export async function openSqliteDatabase(): Promise<LocalDatabase> {
  await claimStorage();
  const database = await openDatabaseAsync("milkshed.db").catch(
    (cause: unknown) => {
      throw new Error(
        "Milkshed cannot open its storage on this device. Free some space, then close the app and open it again.",
        { cause },
      );
    },
  );
  return {
    exec: (statements) => database.execAsync(statements),
    query: (statement, values = []) =>
      database.getAllAsync(statement, [...values]),
  };
}
