import { PROMPTS } from "@inkpace/shared/prompts";
import { useState } from "react";
import { Button } from "../inputs/Button";
import { Sheet } from "../modals/Sheet";
import { Message } from "../ui/Message";

export function PromptSheet({ onClose }: { onClose(): void }) {
    const [index, setIndex] = useState(() => Math.floor(Math.random() * PROMPTS.length));
    return (
        <Sheet title="Try this" onClose={onClose}>
            <Message as="manuscript" testID="prompt">
                {PROMPTS[index % PROMPTS.length]}
            </Message>
            <Button kind="quiet" icon="shuffle" label="Another idea" onPress={() => setIndex(index + 1)} />
        </Sheet>
    );
}
