import type { Project } from "@inkpace/shared/model";
import { noteSchema } from "@inkpace/shared/projectForm";
import { useApp } from "@/hooks/useApp";
import { TextSheet } from "../modals/TextSheet";

export function NoteSheet({ project, onClose }: { project: Project; onClose(): void }) {
    const { library } = useApp();
    return (
        <TextSheet
            title="A note for next time"
            action="Save note"
            initial={project.nextNote}
            field={{ label: "What happens next?", hint: "It waits beside Write, and stays out of the manuscript." }}
            schema={noteSchema}
            onSubmit={(nextNote) => library.updateProject(project.id, { nextNote })}
            onClose={onClose}
        />
    );
}
