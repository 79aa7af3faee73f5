import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import type { Network } from "@/services/adapters";

export const network: Network = {
    isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
    onReconnect(listener) {
        const subscription = addNetworkStateListener(({ isConnected }) => isConnected && listener());
        return () => subscription.remove();
    },
};
