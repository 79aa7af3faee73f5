import type { ViewProps } from "react-native";
import { useStore } from "zustand";
import { useApp } from "@/hooks/useApp";
import { Banner } from "./Banner";
import { Column } from "./Flow";
import { Message } from "./Message";

/** News about one novel, or with null about the library, kept until it is dismissed. */
export function Notices({ projectId, style }: { projectId: string | null } & Pick<ViewProps, "style">) {
    const { unread, dismiss } = useStore(useApp().stores.notices);
    const notices = unread.filter((notice) => notice.projectId === projectId);
    if (notices.length === 0) return null;
    return (
        <Column gap="s" style={style}>
            {notices.map((notice) => (
                <Banner key={notice.message} onDismiss={() => dismiss(notice)}>
                    <Message>{notice.message}</Message>
                </Banner>
            ))}
        </Column>
    );
}
