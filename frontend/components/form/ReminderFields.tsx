import { useField } from "@/hooks/useField";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";
import type { NotificationPermission } from "@/services/adapters";
import { PickerField } from "../inputs/PickerField";
import { SwitchRow } from "../inputs/SwitchRow";
import { Column } from "../ui/Flow";
import type { ProjectFormState } from "./formTypes";

const OBSTACLES: Partial<Record<NotificationPermission, string>> = {
    denied: "Notifications are off in system settings",
    unsupported: "A browser can’t schedule reminders. They work in the phone app.",
};

export function ReminderFields({ form }: { form: ProjectFormState }) {
    const { permission, ask } = useNotificationPermission();
    const wanted = useField(form.control, "remindersOn");
    const time = useField(form.control, "reminderTime");
    const obstacle = OBSTACLES[permission];
    const isOn = wanted.value && !obstacle;

    return (
        <Column gap="s">
            <SwitchRow
                title="Daily reminder"
                caption={obstacle}
                value={isOn}
                onChange={async (on) => wanted.onChange(on && (await ask()))}
            />
            {(isOn || time.error) && (
                <PickerField {...time} mode="time" label="Reminder time" hint="Skipped once the day’s goal is met." />
            )}
        </Column>
    );
}
