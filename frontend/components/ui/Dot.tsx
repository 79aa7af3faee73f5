import { View } from "react-native";
import { RADIUS, SIZE } from "@/constants/layout";

/** Ties a figure to the ring or line of the same colour. */
export function Dot({ color }: { color: string }) {
    return <View style={{ width: SIZE.dot, height: SIZE.dot, borderRadius: RADIUS.round, backgroundColor: color }} />;
}
