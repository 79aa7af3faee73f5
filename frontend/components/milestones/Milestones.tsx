import { nextMilestone } from "@inkpace/shared/milestones";
import { milestoneWording } from "@inkpace/shared/milestoneWording";
import type { MilestoneKind, Novel } from "@inkpace/shared/model";
import type { Progress } from "@inkpace/shared/progress";
import { useState } from "react";
import { useApp, useFormat, useToday } from "@/hooks/useApp";
import { Icon } from "../ui/Icon";
import { ProgressBar } from "../ui/ProgressBar";
import { Row, Rows } from "../ui/Row";
import { Section } from "../ui/Section";
import { Type } from "../ui/Type";
import { MilestoneSheet } from "./MilestoneSheet";

export function Milestones({ novel, progress }: { novel: Novel; progress: Progress }) {
    const { calendar } = useApp();
    const format = useFormat();
    const today = useToday();
    const [reopened, setReopened] = useState<MilestoneKind | null>(null);
    const nameOf = (kind: MilestoneKind) => milestoneWording(kind, format).name;
    const next = nextMilestone(novel.milestones, { ...progress, targetWords: novel.project.targetWords });
    const distance = next && format.count(next.distance, next.kind === "streak7" ? "day" : "word");

    return (
        <Section
            title={next ? `${nameOf(next.kind)} is next` : "Milestones"}
            aside={next && <Type as="caption">{distance} to go</Type>}>
            {next && <ProgressBar fraction={next.fraction} label="Progress to the next milestone" />}
            <Rows>
                {novel.milestones.map(({ kind, reachedAt, shared }) => {
                    const when = `${format.day(calendar.dayOf(new Date(reachedAt)), today)}${shared ? " · Shared" : ""}`;
                    return (
                        <Row
                            key={kind}
                            testID="reached-milestone"
                            title={nameOf(kind)}
                            aria-label={`${nameOf(kind)}, reached ${when}`}
                            leading={<Icon small name="check" tone="good" />}
                            trailing={
                                <>
                                    <Type as="caption">{when}</Type>
                                    <Icon small name="share" tone="muted" />
                                </>
                            }
                            onPress={() => setReopened(kind)}
                        />
                    );
                })}
            </Rows>
            {reopened && <MilestoneSheet novel={novel} kinds={[reopened]} onClose={() => setReopened(null)} />}
        </Section>
    );
}
