import { Row, Rows, type RowProps } from "../ui/Row";
import { Sheet } from "./Sheet";

export interface MenuItem extends RowProps {
    onPress(): void;
    /** It puts another sheet in this one's place, so there is nothing to close. */
    leadsOn?: boolean;
}

export function MenuSheet({ title, items, onClose }: { title: string; items: MenuItem[]; onClose(): void }) {
    return (
        <Sheet title={title} onClose={onClose}>
            <Rows>
                {items.map(({ leadsOn, onPress, ...row }) => (
                    <Row
                        key={row.title}
                        {...row}
                        onPress={() => {
                            if (!leadsOn) onClose();
                            onPress();
                        }}
                    />
                ))}
            </Rows>
        </Sheet>
    );
}
