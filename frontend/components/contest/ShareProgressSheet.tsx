import { ownEntry, progressMessage } from "@inkpace/shared/contest";
import { MAX_NAME_LENGTH, progressCode } from "@inkpace/shared/contestCode";
import type { Novel } from "@inkpace/shared/model";
import { shortTextSchema } from "@inkpace/shared/projectForm";
import { useState } from "react";
import { contestLink } from "@/hooks/routes";
import { useApp, useFormat, useSettings } from "@/hooks/useApp";
import { Button } from "../inputs/Button";
import { TitleField } from "../inputs/TitleField";
import { ShareActions } from "../modals/ShareActions";
import { Sheet } from "../modals/Sheet";

const nameSchema = shortTextSchema("name", MAX_NAME_LENGTH);

export function ShareProgressSheet({ novel, onClose }: { novel: Novel; onClose(): void }) {
    const { calendar, stores } = useApp();
    const { contestName } = useSettings();
    const format = useFormat();
    const [openedAt] = useState(calendar.now);
    const [wasTried, setTried] = useState(false);
    const name = nameSchema.safeParse(contestName);
    const entry = name.success && ownEntry(novel, name.data, openedAt, calendar.dayOf(openedAt));

    return (
        <Sheet title="Share progress" onClose={onClose}>
            <TitleField
                label="Your name"
                hint="Friends see this name, your goal and your daily totals, never your text."
                value={contestName}
                error={wasTried ? name.error?.issues[0]?.message : undefined}
                onChange={(typed) => stores.settings.setState({ contestName: typed })}
            />
            {entry ? (
                <ShareActions message={progressMessage(entry, contestLink(progressCode(entry)), format)} />
            ) : (
                <Button icon="share" label="Share" onPress={() => setTried(true)} />
            )}
        </Sheet>
    );
}
