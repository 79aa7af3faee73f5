import { useShareMessage } from "@/hooks/useShareMessage";
import { Button } from "../inputs/Button";
import { CopyButton } from "../inputs/CopyButton";
import { Message } from "../ui/Message";
import { Type } from "../ui/Type";

export function ShareActions({ message, onCompleted }: { message: string; onCompleted?(): void }) {
    const { outcome, canText, share, text } = useShareMessage(onCompleted);
    return (
        <>
            <Button icon="share" label="Share" onPress={() => share(message)} />
            {canText && <Button kind="quiet" label="Text a friend" onPress={() => text(message)} />}
            <Message centered tone="good">
                {outcome === "completed" && "On its way."}
            </Message>
            {outcome === "unavailable" && (
                <>
                    <Message centered>Sharing isn’t available here. You can copy the message instead.</Message>
                    <Type as="caption" centered selectable numberOfLines={4}>
                        {message}
                    </Type>
                    <CopyButton label="Copy message" text={() => message} />
                </>
            )}
        </>
    );
}
