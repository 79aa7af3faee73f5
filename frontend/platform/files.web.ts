import { wrap } from "comlink";
import type { FileStore, Sha256 } from "@/storage/FileStore";
import type { FilesWorker } from "./filesWorker";

const worker = wrap<FilesWorker>(new Worker(new URL("./filesWorker", window.location.href)));

export const files: FileStore = worker;

export const sha256: Sha256 = worker.sha256;

/** expo-sqlite keeps its own folder in a browser. */
export const databaseFolder = (): string | undefined => undefined;
