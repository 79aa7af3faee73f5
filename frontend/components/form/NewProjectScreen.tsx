import type { ContestGoal } from "@inkpace/shared/contestCode";
import { defaultSettings } from "@inkpace/shared/projectForm";
import { useToday } from "@/hooks/useApp";
import { ProjectForm } from "./ProjectForm";

export function NewProjectScreen({
    goal,
    onSaved,
}: {
    goal?: ContestGoal;
    onSaved?(projectId: string): Promise<void>;
}) {
    return <ProjectForm initial={{ ...defaultSettings(useToday()), ...goal }} onSaved={onSaved} />;
}
