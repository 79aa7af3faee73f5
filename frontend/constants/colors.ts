const light = {
    page: "#FFFFFF",
    raised: "#F5F4F8",
    /** Cards, sheets and fields. */
    surface: "#FFFFFF",
    hairline: "#E6E4EC",
    fieldEdge: "#D3D0DE",
    /** A fill that shows on both the page and a sheet. */
    quiet: "#F1EFF6",
    text: "#16142A",
    muted: "#68657A",
    accent: "#6C3CE6",
    action: "#6C3CE6",
    actionLight: "#A98BFF",
    onAction: "#FFFFFF",
    today: "#0F6FD1",
    good: "#17794A",
    danger: "#C4302F",
    dangerAction: "#C4302F",
    switchOff: "#8F8CA1",
    scrim: "#0D0C1980",
    paper: "#FBF9F4",
    keyRow: "#F0EDE4",
    ink: "#24212E",
    dimInk: "#75717E",
    match: "#F6DF9B",
    friends: ["#B4530A", "#0B7A75", "#B82E7A", "#5F7008"],
    lift: "0 1px 3px #16142A0D, 0 8px 24px #16142A14",
    glow: "0 6px 14px #6C3CE640",
};

const dark: typeof light = {
    ...light,
    page: "#0D0C19",
    raised: "#191828",
    surface: "#191828",
    hairline: "#272539",
    fieldEdge: "#45425E",
    quiet: "#272539",
    text: "#F6F4FB",
    muted: "#A09DB3",
    accent: "#A98BFF",
    today: "#6DB6FF",
    good: "#62DB9B",
    danger: "#FF8585",
    switchOff: "#6B6884",
    scrim: "#000000A6",
    paper: "#12111C",
    keyRow: "#1E1C2C",
    ink: "#DEDAE8",
    dimInk: "#807C90",
    match: "#54471A",
    friends: ["#FFB070", "#5AD8CF", "#FF8FC9", "#C5DB5E"],
    lift: "0 8px 24px #00000040",
};

export const PALETTES = { light, dark };

export type ThemeName = keyof typeof PALETTES;
export type Palette = typeof light;
export type Tone = "text" | "muted" | "accent" | "onAction" | "today" | "good" | "danger" | "ink" | "page";

/** A track is a faint wash of its own colour. */
export const tint = (color: string): string => `${color}26`;
export const halfTone = (color: string): string => `${color}73`;
