import type { Novel } from "@inkpace/shared/model";
import { useState } from "react";
import { Segments } from "../inputs/Segments";
import { Appear } from "../ui/Appear";
import { Section } from "../ui/Section";
import { DailyChart } from "./DailyChart";
import { TotalChart } from "./TotalChart";

const VIEWS = ["Daily", "Total"] as const;

export function WordsChart({ novel }: { novel: Novel }) {
    const [view, setView] = useState<(typeof VIEWS)[number]>("Daily");
    return (
        <Section
            title="Words"
            aside={<Segments label="Chart" options={VIEWS} value={view} labelOf={String} onChange={setView} />}>
            <Appear key={view}>{view === "Daily" ? <DailyChart novel={novel} /> : <TotalChart novel={novel} />}</Appear>
        </Section>
    );
}
