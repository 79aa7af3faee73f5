import { createStore } from "zustand/vanilla";
import type { Notice } from "@/services/library/shelf";

interface Notices {
    unread: Notice[];
    add(notice: Notice): void;
    dismiss(notice: Notice): void;
}

export const createNoticeStore = () =>
    createStore<Notices>((set) => {
        const without = (unread: Notice[], { projectId, message }: Notice) =>
            unread.filter((other) => other.projectId !== projectId || other.message !== message);
        return {
            unread: [],
            add: (notice) => set(({ unread }) => ({ unread: [...without(unread, notice), notice] })),
            dismiss: (notice) => set(({ unread }) => ({ unread: without(unread, notice) })),
        };
    });
