import type { ReactNode } from "react";
import { Column, flow, Line } from "./Flow";
import { Heading } from "./Heading";

export function Section({ title, aside, children }: { title: string; aside?: ReactNode; children: ReactNode }) {
    return (
        <Column gap="s">
            <Line spread wrap>
                <Heading style={flow.shrink}>{title}</Heading>
                {aside}
            </Line>
            {children}
        </Column>
    );
}
