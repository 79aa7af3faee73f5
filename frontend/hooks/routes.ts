import { createURL } from "expo-linking";
import { router } from "expo-router";

type NovelPage = "settings" | "write" | "backup" | "import" | "search" | "versions";

export const dashboardOf = (id: string) => ({ pathname: "/novel/[id]", params: { id } }) as const;

export const pageOf = (id: string, page: NovelPage, params: Record<string, string> = {}) =>
    ({ pathname: `/novel/[id]/${page}`, params: { id, ...params } }) as const;

/** `inkpace://contest?code=…` on a phone, and the site's own address in a browser. */
export const contestLink = (code: string): string => createURL("contest", { queryParams: { code } });

/** For screens that are reached from more than one place. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace("/"));
