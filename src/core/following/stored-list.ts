import type { SecureStore } from "@/services/services";

export interface StoredList<Item> {
  read(secureStore: SecureStore): Promise<Item[]>;
  write(secureStore: SecureStore, items: Item[]): Promise<void>;
}

/**
 * A list that outlives the database rows: after Delete flight or Delete all data it still names
 * what has to be ended.
 */
export function defineStoredList<Item>(key: string): StoredList<Item> {
  return {
    read: async (secureStore) => JSON.parse((await secureStore.getItem(key)) ?? "[]"),
    write: (secureStore, items) =>
      items.length === 0
        ? secureStore.deleteItem(key)
        : secureStore.setItem(key, JSON.stringify(items)),
  };
}
