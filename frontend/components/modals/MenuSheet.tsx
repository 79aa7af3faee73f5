import { Tile } from "../inputs/Tile";
import { Line } from "../ui/Flow";
import { Row, Rows, type RowProps } from "../ui/Row";
import { Sheet } from "./Sheet";

export interface MenuItem extends RowProps {
    onPress(): void;
    /** It puts another sheet in this one's place, so there is nothing to close. */
    leadsOn?: boolean;
}

interface Props {
    title: string;
    /** Quick actions, side by side above the rest. */
    tiles?: MenuItem[];
    items: MenuItem[];
    onClose(): void;
}

export function MenuSheet({ title, tiles, items, onClose }: Props) {
    const closing = ({ leadsOn, onPress, ...item }: MenuItem) => ({
        ...item,
        onPress() {
            if (!leadsOn) onClose();
            onPress();
        },
    });
    return (
        <Sheet title={title} onClose={onClose}>
            {tiles && (
                <Line wrap gap="s" style={{ alignItems: "stretch" }}>
                    {tiles.map((item) => (
                        <Tile key={item.title} {...closing(item)} />
                    ))}
                </Line>
            )}
            <Rows>
                {items.map((item) => (
                    <Row key={item.title} {...closing(item)} />
                ))}
            </Rows>
        </Sheet>
    );
}
