import type { UseQueryResult } from "@tanstack/react-query";
import { failureMessage } from "@/services/failureMessage";
import { Button } from "../inputs/Button";
import { Column } from "./Flow";
import { Message } from "./Message";
import { Working } from "./Working";

/** What shows in place of a query's answer until it has one. */
export function Loading({ query, label, attempt }: { query: UseQueryResult; label: string; attempt: string }) {
    if (query.isLoading) return <Working label={label} />;
    if (!query.isError) return null;
    return (
        <Column gap="m">
            <Message tone="danger">{failureMessage(query.error, attempt)}</Message>
            <Button kind="quiet" label="Try again" onPress={query.refetch} />
        </Column>
    );
}
