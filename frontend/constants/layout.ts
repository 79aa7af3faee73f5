export const SPACE = { xs: 4, s: 8, m: 12, l: 16, gutter: 20, xl: 24, section: 32, xxl: 48 } as const;

export const RADIUS = { control: 12, card: 16, sheet: 24, round: 999 } as const;

export const SIZE = {
    column: 640,
    target: 44,
    control: 52,
    floatingButton: 56,
    icon: 20,
    smallIcon: 16,
    ring: 132,
    ringStroke: 12,
    bar: 8,
    hairline: 2,
    dot: 8,
    chart: 140,
    swipeAction: 96,
    tile: 70,
    figure: 78,
    illustration: 232,
    switchThumb: 24,
    sheetHandle: 36,
    /** The least that a field or figure sharing a row shrinks to before the row wraps. */
    halfColumn: 150,
} as const;

export const WIDEST_PHONE = 600;

export const EDITOR = { barHeight: 48, lineHeight: 1.65, columnEms: 33 } as const;

/** Lines a round button's icon up with the column's edge. */
export const ICON_OVERHANG = (SIZE.target - SIZE.icon) / 2;
