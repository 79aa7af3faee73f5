import { Children, useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { SIZE, SPACE } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { Column, flow } from "./Flow";
import { Icon } from "./Icon";
import { Tap, type TapProps } from "./Tap";
import { Type } from "./Type";

export interface RowProps extends Partial<
    Pick<TapProps, "onPress" | "disabled" | "role" | "aria-checked" | "aria-label" | "testID">
> {
    title: string;
    caption?: string;
    icon?: IconName;
    tone?: Tone;
    leading?: ReactNode;
    trailing?: ReactNode;
}

export function Row({ title, caption, icon, tone, leading, trailing, onPress, ...props }: RowProps) {
    const captionId = useId();
    const content = (
        <>
            {leading}
            {icon && <Icon name={icon} tone={tone} />}
            <Column fill>
                <Type tone={tone}>{title}</Type>
                {caption ? (
                    <Type as="caption" id={captionId}>
                        {caption}
                    </Type>
                ) : null}
            </Column>
            {typeof trailing === "string" ? <Type as="caption">{trailing}</Type> : trailing}
        </>
    );
    if (!onPress)
        return (
            <View testID={props.testID} style={[flow.line, styles.row]}>
                {content}
            </View>
        );

    const description = caption ? { accessibilityHint: caption, "aria-describedby": captionId } : {};
    return (
        <Tap aria-label={title} {...description} {...props} onPress={onPress} style={[flow.line, styles.row]}>
            {content}
        </Tap>
    );
}

export function Divider() {
    return <View style={[styles.divider, { backgroundColor: usePalette().hairline }]} />;
}

/** Rows with a hairline between each two. */
export function Rows({ children }: { children: ReactNode }) {
    return (
        <View>
            {Children.toArray(children).flatMap((row, index) => (index === 0 ? [row] : [<Divider key={index} />, row]))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: SIZE.control, gap: SPACE.l, paddingVertical: SPACE.m },
    divider: { height: StyleSheet.hairlineWidth },
});
