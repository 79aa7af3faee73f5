import { isOutdated } from "@inkpace/shared/contest";
import type {
    Friend,
    Milestone,
    MilestoneKind,
    Novel,
    Project,
    ProjectSettings,
    SprintRecord,
} from "@inkpace/shared/model";
import { folderNameFor } from "@inkpace/shared/names";
import { Refusal } from "@inkpace/shared/Refusal";
import type { Shelf } from "./shelf";

export type ProjectChanges = Partial<ProjectSettings & Pick<Project, "nextNote" | "replannedOn">>;

export function emptyNovel(id: string, settings: ProjectSettings & Partial<Project>, now: Date): Novel {
    const project = {
        id,
        folderName: folderNameFor(settings.title, id),
        createdAt: now.toISOString(),
        updatedAt: now.toISOString(),
        lastChapterId: null,
        nextNote: "",
        replannedOn: null,
        manifestHash: "",
        ...settings,
    };
    return { project, chapters: [], tallies: [], milestones: [], sprints: [], friends: [] };
}

export function projectActions(shelf: Shelf) {
    const amend = (projectId: string, changesTo: (novel: Novel) => Partial<Novel>) =>
        shelf.withNovel(projectId, (novel) => shelf.commit({ novel: { ...novel, ...changesTo(novel) } }));

    return {
        createProject(settings: ProjectSettings): Promise<Novel> {
            const novel = emptyNovel(shelf.newId(), settings, shelf.calendar.now());
            return shelf.inTurn(novel.project.id, () => shelf.commit({ novel }));
        },

        updateProject: (projectId: string, changes: ProjectChanges) =>
            shelf.withNovel(projectId, (novel) =>
                shelf.commit({
                    novel: { ...novel, project: { ...novel.project, ...changes } },
                    own: { origin: "written", difference: 0 },
                })
            ),

        deleteProject: (projectId: string) => shelf.withNovel(projectId, shelf.remove),

        markMilestones: (
            projectId: string,
            kinds: readonly MilestoneKind[],
            mark: keyof Pick<Milestone, "seen" | "shared">
        ) =>
            amend(projectId, ({ milestones }) => ({
                milestones: milestones.map((one) => (kinds.includes(one.kind) ? { ...one, [mark]: true } : one)),
            })),

        recordSprint: (projectId: string, sprint: SprintRecord) =>
            amend(projectId, ({ sprints }) => ({ sprints: [...sprints, sprint] })),

        saveFriend: (projectId: string, friend: Friend) =>
            amend(projectId, (novel) => {
                if (isOutdated(novel, friend))
                    throw new Refusal(`You already have newer progress from ${friend.name}.`);
                return {
                    friends: [...novel.friends.filter(({ id }) => id !== friend.id), friend].sort((a, b) =>
                        a.id < b.id ? -1 : 1
                    ),
                };
            }),

        removeFriend: (projectId: string, friendId: string) =>
            amend(projectId, ({ friends }) => ({ friends: friends.filter(({ id }) => id !== friendId) })),
    };
}
