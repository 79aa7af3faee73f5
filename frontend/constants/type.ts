export const FONTS = {
    headline: "Fraunces_600SemiBold",
    light: "Outfit_300Light",
    regular: "Outfit_400Regular",
    medium: "Outfit_500Medium",
    manuscript: "Literata_400Regular",
} as const;

export const TEXT_ROLES = {
    headline: { fontFamily: FONTS.headline, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
    sheetHeadline: { fontFamily: FONTS.headline, fontSize: 24, lineHeight: 32, letterSpacing: -0.5 },
    figure: { fontFamily: FONTS.medium, fontSize: 24, lineHeight: 30 },
    section: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 24 },
    button: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: FONTS.light, fontSize: 16, lineHeight: 24 },
    caption: { fontFamily: FONTS.light, fontSize: 14, lineHeight: 20 },
    manuscript: { fontFamily: FONTS.manuscript, fontSize: 17, lineHeight: 28 },
    key: { fontFamily: FONTS.manuscript, fontSize: 22, lineHeight: 32 },
} as const;

export type TextRole = keyof typeof TEXT_ROLES;
