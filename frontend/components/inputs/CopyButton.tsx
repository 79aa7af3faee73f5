import { useEffect, useState } from "react";
import { MOTION } from "@/constants/motion";
import { useApp } from "@/hooks/useApp";
import { Message } from "../ui/Message";
import { Button, type ButtonProps } from "./Button";

export function CopyButton({ text, kind = "quiet", label }: Pick<ButtonProps, "label" | "kind"> & { text(): string }) {
    const { sharing } = useApp().adapters;
    const [result, setResult] = useState<string | null>(null);
    useEffect(() => {
        const timer = setTimeout(() => setResult(null), MOTION.toast);
        return () => clearTimeout(timer);
    }, [result]);

    async function copy() {
        const copied = await sharing.copy(text()).catch(() => false);
        setResult(copied ? "Copied" : "Couldn’t copy that. Select a part of it and copy by hand.");
    }

    return (
        <>
            <Button kind={kind} icon="copy" label={label} onPress={copy} />
            <Message as="caption" centered={kind !== "link"}>
                {result}
            </Message>
        </>
    );
}
