import type { Friend, Novel } from "@inkpace/shared/model";
import { usePalette } from "./usePalette";

/** The colour that ties a place in the standings to a line on the chart. Null is the writer. */
export function useEntrantColor(novel: Novel) {
    const { accent, friends } = usePalette();
    return (friend: Friend | null) => (friend && friends[novel.friends.indexOf(friend) % friends.length]) ?? accent;
}
