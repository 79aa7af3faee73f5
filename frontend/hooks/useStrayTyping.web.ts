import { useEffect } from "react";

/** Hears the characters that are typed while nothing has the caret. */
export function useStrayTyping(onTyped?: (text: string) => void): void {
    useEffect(() => {
        if (!onTyped) return;
        function hear(event: KeyboardEvent) {
            const pressesButton = event.key === " " && event.target instanceof HTMLButtonElement;
            if (event.key.length > 1 || event.ctrlKey || event.metaKey || pressesButton) return;
            event.preventDefault();
            event.stopPropagation();
            onTyped?.(event.key);
        }
        window.addEventListener("keydown", hear, true);
        return () => window.removeEventListener("keydown", hear, true);
    }, [onTyped]);
}
