import { failureMessage } from "@/services/failureMessage";
import { toast } from "@/stores/toast";
import { useApp } from "./useApp";

/** Opens the file picker, and leaves what was picked for the import screen. */
export function usePickFiles(onPicked?: () => void) {
    const { adapters, stores } = useApp();
    return async () => {
        try {
            const files = await adapters.pickFiles();
            if (files.length === 0) return;
            stores.picked.setState({ id: adapters.newId(), files });
            onPicked?.();
        } catch (error) {
            toast.fail(failureMessage(error, "open those files"));
        }
    };
}
