import type { Format } from "@inkpace/shared/format";
import type { TextFile } from "@inkpace/shared/model";
import type { Reminder } from "@inkpace/shared/reminders";
import type { StorageAdapters } from "@/storage/novelStorage";
import type { BackupService } from "./backup/BackupService";
import type { Subscribe } from "./signal";

export interface Clock {
    now(): Date;
    /** Calls back whenever the minute changes. */
    onMinute: Subscribe;
}

export interface KeyValueStore {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

export interface Lifecycle {
    /** Resolves once no other copy of the app can write, calling back first if it has to wait for one. */
    becomeOnlyWriter(onWaiting: () => void): Promise<void>;
    onForeground: Subscribe;
    onBackground: Subscribe;
    /** Has a browser ask before closing the app. Gives a function that ends this. */
    holdClose(): () => void;
    /** Stops a browser's own Back, which goes around the navigator, and hands over a way to carry it out. */
    holdBrowserBack: Subscribe<() => void>;
}

export interface Network {
    isOnline(): Promise<boolean>;
    onReconnect: Subscribe;
}

export type HapticKind = "key" | "success";

export type ShareOutcome = "completed" | "dismissed" | "unknown" | "unavailable";

export interface Sharing {
    shareText(message: string): Promise<ShareOutcome>;
    canText(): Promise<boolean>;
    sendText(message: string): Promise<ShareOutcome>;
    shareFile(file: TextFile): Promise<void>;
    /** False when the system would not take it. */
    copy(text: string): Promise<boolean>;
}

export type NotificationPermission = "granted" | "denied" | "undetermined" | "unsupported";

export interface Notifications {
    permission(): Promise<NotificationPermission>;
    askPermission(): Promise<NotificationPermission>;
    /** Makes these the only scheduled reminders. */
    schedule(reminders: readonly Reminder[]): Promise<void>;
    /** Gives the project id of each tapped reminder, the one that launched the app included. */
    onOpen: Subscribe<string>;
}

export interface PickedFile {
    name: string;
    size: number;
    readBytes(): Promise<Uint8Array>;
}

/** A project's folder in the place the writer exports to. */
export interface ExportFolder {
    names: readonly string[];
    readText(name: string): Promise<string>;
    write(file: TextFile): Promise<void>;
    remove(name: string): Promise<void>;
}

export type ExportTarget =
    /** Documents is itself visible from a computer. */
    | { kind: "documents" }
    | {
          kind: "phoneFolder" | "computerFolder";
          /** Asks for a place unless one is remembered. Null when the writer cancels. */
          open(folderName: string, pickAgain: boolean): Promise<ExportFolder | null>;
      }
    | { kind: "downloads"; download(file: TextFile): Promise<void> };

/** Everything the app needs from outside. An entry point builds these and hands them in. */
export interface Adapters extends StorageAdapters {
    clock: Clock;
    format: Format;
    keyValue: KeyValueStore;
    lifecycle: Lifecycle;
    network: Network;
    sharing: Sharing;
    notifications: Notifications;
    exportTarget: ExportTarget;
    /** Null in a build that names no backend. */
    backup: BackupService | null;
    newId(): string;
    systemTheme(): "light" | "dark";
    playHaptic(kind: HapticKind): void;
    /** Empty when the writer cancels. */
    pickFiles(): Promise<PickedFile[]>;
}
