import { titleSchema } from "@inkpace/shared/projectForm";
import { TitleField } from "../inputs/TitleField";
import { TextSheet } from "./TextSheet";

interface Props {
    what: "novel" | "chapter";
    initial: string;
    onSubmit(title: string): unknown;
    onClose(): void;
}

export function RenameSheet({ what, ...props }: Props) {
    const field = { label: "New title", selectTextOnFocus: true };
    return (
        <TextSheet
            {...props}
            title={`Rename ${what}`}
            action="Rename"
            field={field}
            Input={TitleField}
            schema={titleSchema}
        />
    );
}
