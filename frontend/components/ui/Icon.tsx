import Feather from "@expo/vector-icons/Feather";
import type { Tone } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { SIZE } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

export function Icon({ name, tone = "text", small }: { name: IconName; tone?: Tone; small?: boolean }) {
    return <Feather aria-hidden name={name} color={usePalette()[tone]} size={small ? SIZE.smallIcon : SIZE.icon} />;
}
