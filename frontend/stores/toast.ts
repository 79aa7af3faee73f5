import { createStore } from "zustand/vanilla";

export const toastStore = createStore<{ current: { message: string; isFailure: boolean } | null }>(() => ({
    current: null,
}));

export const toast = {
    say: (message: string) => toastStore.setState({ current: { message, isFailure: false } }),
    fail: (message: string) => toastStore.setState({ current: { message, isFailure: true } }),
    clear: () => toastStore.setState({ current: null }),
};
