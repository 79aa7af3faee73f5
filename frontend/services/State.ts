/** Where a service keeps what screens show of it. A zustand store fits. */
export interface State<Value> {
    getState(): Value;
    setState(changes: Partial<Value>): void;
    subscribe(listener: (value: Value, previous: Value) => void): () => void;
}
