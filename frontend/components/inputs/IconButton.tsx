import type { Tone } from "@/constants/colors";
import type { IconName } from "@/constants/icons";
import { flow } from "../ui/Flow";
import { Icon } from "../ui/Icon";
import { Tap, type TapProps } from "../ui/Tap";

interface Props extends Pick<TapProps, "onPress" | "disabled" | "style"> {
    icon: IconName;
    label: string;
    tone?: Tone;
}

export function IconButton({ icon, label, tone, style, ...props }: Props) {
    return (
        <Tap {...props} aria-label={label} style={[flow.center, style]}>
            <Icon name={icon} tone={tone} />
        </Tap>
    );
}
