import { createContext, use } from "react";
import { PALETTES } from "@/constants/colors";

export const PaletteContext = createContext(PALETTES.light);

export const usePalette = () => use(PaletteContext);
