import { queryRecords, type Sql } from "./localStore";

export interface StoredValue<Value> {
  read(sql: Sql): Promise<Value | null>;
  write(sql: Sql, value: Value): Promise<void>;
  erase(sql: Sql): Promise<void>;
}

/** One JSON value under a key. A user's values are cleared when someone else signs in; the phone's stay. */
export function storedValue<Value>(
  key: string,
  scope: "user" | "phone" = "user",
): StoredValue<Value> {
  return {
    async read(sql) {
      const [value] = await queryRecords<Value>(
        sql,
        "SELECT record FROM stored_values WHERE key = ?",
        [key],
      );
      return value ?? null;
    },
    async write(sql, value) {
      await sql.query("REPLACE INTO stored_values VALUES (?, ?, ?)", [
        key,
        scope,
        JSON.stringify(value ?? null),
      ]);
    },
    async erase(sql) {
      await sql.query("DELETE FROM stored_values WHERE key = ?", [key]);
    },
  };
}

const owner = storedValue<string>("owner", "phone");

/** Clears what a user would see of their own. The outbox is never cleared. */
export async function clearUserData(sql: Sql): Promise<void> {
  await sql.query("DELETE FROM stored_values WHERE scope = 'user'");
  await sql.query("DELETE FROM messages");
  await sql.query("DELETE FROM sent_log");
}

/** Makes the phone this user's, clearing the rows and drafts of whoever had it before. */
export async function claimPhone(sql: Sql, userId: string): Promise<void> {
  if ((await owner.read(sql)) === userId) return;
  await clearUserData(sql);
  await owner.write(sql, userId);
}

export function draft(key: string): StoredValue<unknown> {
  return storedValue(`draft:${key}`);
}
