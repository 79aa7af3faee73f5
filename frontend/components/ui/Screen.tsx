import { router, type Href } from "expo-router";
import type { ReactNode } from "react";
import { FlatList, Platform, StyleSheet, View, type FlatListProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import Animated, { type AnimatedRef } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ICON_OVERHANG, SIZE, SPACE } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { IconButton } from "../inputs/IconButton";
import { Column, flow, Line } from "./Flow";
import { Heading } from "./Heading";

interface FrameProps {
    /** The screen that Back leads to, or what it does. */
    back?: Href | (() => void);
    actions?: ReactNode;
    /** Stays in view below whatever scrolls. */
    footer?: ReactNode;
    children?: ReactNode;
}

interface ScreenProps extends FrameProps {
    title: string;
    subtitle?: ReactNode;
}

function Frame({ back, actions, footer, children }: FrameProps) {
    const { top, left, right, bottom } = useSafeAreaInsets();
    const clear = { paddingTop: top + SPACE.s, paddingLeft: left, paddingRight: right, paddingBottom: bottom };
    return (
        <View role="main" style={[flow.fill, clear, { backgroundColor: usePalette().page }]}>
            <Line gap="xs" style={[styles.column, styles.bar]}>
                {back && (
                    <IconButton
                        icon="chevron-left"
                        label="Back"
                        onPress={typeof back === "function" ? back : () => router.dismissTo(back)}
                    />
                )}
                <Column fill />
                {actions}
            </Line>
            {children}
            {footer && (
                <Column gap="m" style={[styles.column, styles.footer]}>
                    {footer}
                </Column>
            )}
        </View>
    );
}

function Body({ title, subtitle, children }: ScreenProps) {
    return (
        <Column gap="xl">
            <Column>
                <Heading as="headline">{title}</Heading>
                {subtitle}
            </Column>
            <Column gap="section">{children}</Column>
        </Column>
    );
}

/** One headline over one column. `scrollRef` is for content that drives the scrolling itself. */
export function Screen({ scrollRef, ...props }: ScreenProps & { scrollRef?: AnimatedRef<Animated.ScrollView> }) {
    const scrolling = { contentContainerStyle: [styles.column, styles.content], children: <Body {...props} /> };
    return (
        <Frame {...props}>
            {scrollRef ? (
                <Animated.ScrollView ref={scrollRef} {...scrolling} />
            ) : (
                <KeyboardAwareScrollView bottomOffset={SPACE.xxl} keyboardShouldPersistTaps="handled" {...scrolling} />
            )}
        </Frame>
    );
}

/** The same, ending in a list of any length. */
export function ListScreen<Item>({ list, ...props }: ScreenProps & { list: FlatListProps<Item> }) {
    return (
        <Frame {...props}>
            <FlatList
                {...list}
                windowSize={5}
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
                automaticallyAdjustKeyboardInsets
                contentContainerStyle={[styles.column, styles.content]}
                ListHeaderComponent={<Body {...props} />}
            />
        </Frame>
    );
}

const styles = StyleSheet.create({
    column: { width: "100%", maxWidth: SIZE.column, alignSelf: "center", paddingHorizontal: SPACE.gutter },
    bar: { minHeight: SIZE.target, paddingHorizontal: SPACE.gutter - ICON_OVERHANG },
    content: { paddingTop: SPACE.s, paddingBottom: SPACE.xxl },
    footer: { paddingTop: SPACE.s, paddingBottom: SPACE.l },
});
