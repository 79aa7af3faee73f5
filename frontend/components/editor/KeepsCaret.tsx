import type { ReactNode } from "react";
import { View } from "react-native";

const leaveFocusAlone = { onMouseDown: (event: { preventDefault(): void }) => event.preventDefault() };

/** For controls beside the text. A browser would move the focus to them, and put the keyboard away in mid-tap. */
export function KeepsCaret({ children }: { children: ReactNode }) {
    return <View {...leaveFocusAlone}>{children}</View>;
}
