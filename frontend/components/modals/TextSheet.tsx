import { Refusal } from "@inkpace/shared/Refusal";
import { useState, type ComponentType } from "react";
import type { ZodType } from "zod";
import { useTask } from "@/hooks/useTask";
import { Button } from "../inputs/Button";
import { TextField, type TextFieldProps } from "../inputs/TextField";
import { Sheet } from "./Sheet";

interface Props {
    title: string;
    action: string;
    initial?: string;
    field: Omit<TextFieldProps, "value" | "onChange">;
    Input?: ComponentType<TextFieldProps>;
    schema?: ZodType<string, string>;
    onSubmit(text: string): unknown;
    onClose(): void;
}

/** A sheet that asks for one piece of text, and stays open with it if anything goes wrong. */
export function TextSheet({ title, action, initial = "", field, Input = TextField, schema, onSubmit, onClose }: Props) {
    const [text, setText] = useState(initial);
    const [error, setError] = useState<string>();
    const task = useTask(setError);

    const submit = () =>
        task.run("save that", async () => {
            const checked = schema?.safeParse(text);
            if (checked?.error) throw new Refusal(checked.error.issues[0]?.message);
            await onSubmit(checked?.data ?? text);
            onClose();
        });

    function change(next: string) {
        setText(next);
        setError(undefined);
    }

    return (
        <Sheet title={title} closeLabel="Cancel" hasTypedText={text !== initial} onClose={onClose}>
            <Input autoFocus {...field} value={text} error={error} onChange={change} onSubmitEditing={submit} />
            <Button label={action} onPress={submit} />
        </Sheet>
    );
}
