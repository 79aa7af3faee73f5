import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { Outfit_300Light } from "@expo-google-fonts/outfit/300Light";
import { Outfit_400Regular } from "@expo-google-fonts/outfit/400Regular";
import { Outfit_500Medium } from "@expo-google-fonts/outfit/500Medium";
import Feather from "@expo/vector-icons/Feather";
import { loadAsync } from "expo-font";

export const loadFonts = () =>
    loadAsync({
        Fraunces_600SemiBold,
        Literata_400Regular,
        Outfit_300Light,
        Outfit_400Regular,
        Outfit_500Medium,
        ...Feather.font,
    });
