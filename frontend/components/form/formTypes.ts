import type { CheckedProjectForm, ProjectFormValues } from "@inkpace/shared/projectForm";
import type { UseFormReturn } from "react-hook-form";

export type ProjectFormState = UseFormReturn<ProjectFormValues, unknown, CheckedProjectForm>;
