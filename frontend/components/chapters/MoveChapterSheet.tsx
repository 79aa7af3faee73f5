import { parseCount } from "@inkpace/shared/numbers";
import { Refusal } from "@inkpace/shared/Refusal";
import { useFormat } from "@/hooks/useApp";
import { TextSheet } from "../modals/TextSheet";

interface Props {
    position: number;
    count: number;
    onMove(position: number): void;
    onClose(): void;
}

/** For a move too far to drag. */
export function MoveChapterSheet({ position, count, onMove, onClose }: Props) {
    const { number } = useFormat();

    function move(typed: string) {
        const place = parseCount(typed) ?? 0;
        if (place < 1 || place > count) throw new Refusal(`Enter a number from 1 to ${number(count)}.`);
        onMove(place);
    }

    const hint = `It is now number ${number(position)} of ${number(count)}.`;
    return (
        <TextSheet
            title="Move chapter"
            action="Move"
            field={{ label: "New place", inputMode: "numeric", hint }}
            onSubmit={move}
            onClose={onClose}
        />
    );
}
