/** The part of AsyncStorage that sign-in uses. */
export interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
}

export interface SavedValue<Value> {
  read(): Promise<Value | null>;
  write(value: Value | null): Promise<void>;
}

export function savedValue<Value>(
  storage: TextStorage,
  key: string,
): SavedValue<Value> {
  return {
    read: async () => JSON.parse((await storage.getItem(key)) ?? "null"),
    write: (value) => storage.setItem(key, JSON.stringify(value)),
  };
}
