import { useWindowDimensions } from "react-native";
import { SIZE, SPACE } from "@/constants/layout";

/** Whether the column has room for four things of this width, at the system's text size. */
export function useFitsFourAcross(itemWidth: number): boolean {
    const { width, fontScale } = useWindowDimensions();
    return 4 * itemWidth * fontScale <= Math.min(width, SIZE.column) - 2 * SPACE.gutter;
}
