import { addDays, isDay } from "@inkpace/shared/days";
import { newlyReached } from "@inkpace/shared/milestones";
import type { Novel } from "@inkpace/shared/model";
import { parseCount } from "@inkpace/shared/numbers";
import { durationOf } from "@inkpace/shared/progress";
import { isSpan, isTarget, PRESETS } from "@inkpace/shared/projectForm";
import { totalWords } from "@inkpace/shared/words";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { SIZE, SPACE } from "@/constants/layout";
import { useFormat, useToday } from "@/hooks/useApp";
import { useField } from "@/hooks/useField";
import { Chip } from "../inputs/Chip";
import { PickerField } from "../inputs/PickerField";
import { TextField } from "../inputs/TextField";
import { Column, Line } from "../ui/Flow";
import type { ProjectFormState } from "./formTypes";
import { PacePreview } from "./PacePreview";
import { RestDaysField } from "./RestDaysField";

export function GoalFields({ form, novel }: { form: ProjectFormState; novel?: Novel }) {
    const format = useFormat();
    const today = useToday();
    const target = useField(form.control, "targetWords");
    const start = useField(form.control, "startDate");
    const deadline = useField(form.control, "deadline");
    const restDays = useField(form.control, "restDays");
    const goal = {
        targetWords: parseCount(target.value) ?? 0,
        startDate: start.value,
        deadline: deadline.value,
        restDays: restDays.value,
    };
    const hasSpan = isSpan(goal.startDate, goal.deadline);
    // Until the writer picks a deadline, a new novel keeps its length when its start moves.
    const [keptDays, setKeptDays] = useState(novel ? null : durationOf(goal));

    function setDates(startDate: string, lastDay: string, days: number | null) {
        start.onChange(startDate);
        deadline.onChange(days && isDay(startDate) ? addDays(startDate, days - 1) : lastDay);
        setKeptDays(days);
        void form.trigger("deadline");
    }

    function applyPreset({ targetWords, days }: (typeof PRESETS)[number]) {
        target.onChange(format.number(targetWords));
        setDates(isDay(start.value) ? start.value : today, deadline.value, days);
    }

    const crossed =
        novel && isTarget(goal.targetWords)
            ? newlyReached(novel.milestones, { ...goal, total: totalWords(novel.chapters), streak: 0 })
            : [];
    const warning = `This target puts you past ${format.count(crossed.length, "more milestone")}. Each is reached only once, even if you raise the target later.`;

    return (
        <>
            <Column gap="m">
                <TextField
                    {...target}
                    label="Target words"
                    inputMode="numeric"
                    hint={crossed.length > 0 ? warning : undefined}
                />
                <Line wrap gap="s">
                    {PRESETS.map((preset) => (
                        <Chip
                            key={preset.span}
                            label={`${format.number(preset.targetWords)} in ${preset.span}`}
                            chosen={
                                preset.targetWords === goal.targetWords && hasSpan && preset.days === durationOf(goal)
                            }
                            onPress={() => applyPreset(preset)}
                            style={styles.preset}
                        />
                    ))}
                </Line>
            </Column>
            <Column gap="m">
                <Line wrap style={styles.dates}>
                    <Column style={styles.date}>
                        <PickerField
                            {...start}
                            mode="date"
                            label="Start date"
                            onChange={(day) => setDates(day, deadline.value, keptDays)}
                        />
                    </Column>
                    <Column style={styles.date}>
                        <PickerField
                            {...deadline}
                            mode="date"
                            label="Deadline"
                            onChange={(day) => setDates(start.value, day, null)}
                        />
                    </Column>
                </Line>
                {hasSpan && isTarget(goal.targetWords) && (
                    <PacePreview goal={goal} total={totalWords(novel?.chapters ?? [])} />
                )}
            </Column>
            <RestDaysField {...restDays} />
        </>
    );
}

const styles = StyleSheet.create({
    preset: { flexGrow: 1, minWidth: "40%", paddingHorizontal: SPACE.s },
    dates: { alignItems: "flex-start", rowGap: SPACE.l },
    date: { flexGrow: 1, flexBasis: SIZE.halfColumn },
});
