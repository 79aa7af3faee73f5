import { router } from "expo-router";
import { useWindowDimensions } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { tint } from "@/constants/colors";
import { SIZE } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { Button } from "../inputs/Button";
import { Column } from "../ui/Flow";
import { Type } from "../ui/Type";

/** A first page with its first lines, inside a ring that has just begun. */
function FirstPage() {
    const { accent, paper, hairline, dimInk, quiet } = usePalette();
    // It gives way on a low screen, so that Create stays in view.
    const height = Math.min(SIZE.illustration, useWindowDimensions().height / 4);
    return (
        <Svg width="100%" height={height} viewBox="0 0 232 232">
            <Circle cx={116} cy={116} r={106} stroke={tint(accent)} strokeWidth={12} fill="none" />
            <Path
                d="M116 10a106 106 0 0 1 91.8 53"
                stroke={accent}
                strokeWidth={12}
                strokeLinecap="round"
                fill="none"
            />
            <Rect x={70} y={56} width={92} height={120} rx={8} fill={quiet} transform="rotate(-8 116 116)" />
            <G transform="rotate(3 116 116)" strokeLinecap="round">
                <Rect x={70} y={56} width={92} height={120} rx={8} fill={paper} stroke={hairline} />
                <Path d="M94 82h54M84 96h64M84 110h30" stroke={dimInk} strokeWidth={3} />
                <Path d="M122 103v14" stroke={accent} strokeWidth={3} />
            </G>
        </Svg>
    );
}

export function Welcome() {
    return (
        <Column gap="section">
            <Type>
                Pick a word target and a deadline. Inkpace works out each day’s share, and keeps every chapter as a text
                file you own.
            </Type>
            <Column aria-hidden>
                <FirstPage />
            </Column>
            <Button icon="feather" label="Create" onPress={() => router.push("/new")} />
        </Column>
    );
}
