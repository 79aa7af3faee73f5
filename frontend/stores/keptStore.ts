import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";
import type { KeyValueStore } from "@/services/adapters";

/** A store that is kept across launches. Fields added in a later release start from `initial`. */
export async function openKeptStore<Value extends object>(keyValue: KeyValueStore, name: string, initial: Value) {
    const storage = createJSONStorage<Value>(() => keyValue);
    const store = createStore<Value>()(persist(() => initial, { name, storage, version: 1, skipHydration: true }));
    await store.persist.rehydrate();
    return store;
}
