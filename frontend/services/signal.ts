export type Subscribe<Value = void> = (listener: (value: Value) => void) => () => void;

export function createSignal<Value = void>() {
    const listeners = new Set<(value: Value) => void>();
    const subscribe: Subscribe<Value> = (listener) => {
        listeners.add(listener);
        return () => void listeners.delete(listener);
    };
    return { subscribe, emit: (value: Value) => [...listeners].forEach((listener) => listener(value)) };
}
