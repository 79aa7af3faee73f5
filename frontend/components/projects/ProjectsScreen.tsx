import type { Novel } from "@inkpace/shared/model";
import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SIZE, SPACE } from "@/constants/layout";
import { useNovels } from "@/hooks/useNovels";
import { usePalette } from "@/hooks/usePalette";
import { PasteMessageSheet } from "../contest/PasteMessageSheet";
import { IconButton } from "../inputs/IconButton";
import { Notices } from "../ui/Notices";
import { Row, Rows } from "../ui/Row";
import { ListScreen } from "../ui/Screen";
import { DeleteNovelSheet } from "./DeleteNovelSheet";
import { ProjectCard } from "./ProjectCard";
import { Welcome } from "./Welcome";

const CARDS_ON_FIRST_SCREEN = 6;

export function ProjectsScreen() {
    const novels = [...useNovels()].sort((a, b) => (a.project.updatedAt < b.project.updatedAt ? 1 : -1));
    const { action, glow } = usePalette();
    const [deleting, setDeleting] = useState<Novel | null>(null);
    const [isPasting, setPasting] = useState(false);

    const otherWaysIn = (
        <Rows>
            <Row icon="download-cloud" tone="muted" title="Restore a novel" onPress={() => router.push("/restore")} />
            <Row icon="users" tone="muted" title="Paste a friend’s message" onPress={() => setPasting(true)} />
        </Rows>
    );
    const newProject = (
        <IconButton
            icon="plus"
            label="New project"
            tone="onAction"
            onPress={() => router.push("/new")}
            style={[styles.add, { backgroundColor: action, boxShadow: glow }]}
        />
    );

    return (
        <>
            <ListScreen
                title={novels.length > 0 ? "Your novels" : "Start your novel"}
                actions={
                    <>
                        {novels.length === 0 && (
                            <IconButton icon="plus" label="New project" onPress={() => router.push("/new")} />
                        )}
                        <IconButton icon="settings" label="App settings" onPress={() => router.push("/settings")} />
                    </>
                }
                footer={novels.length > 0 && newProject}
                list={{
                    data: novels,
                    keyExtractor: ({ project }) => project.id,
                    initialNumToRender: CARDS_ON_FIRST_SCREEN,
                    renderItem: ({ item }) => <ProjectCard novel={item} onDelete={() => setDeleting(item)} />,
                    ListFooterComponent: <View style={styles.ending}>{otherWaysIn}</View>,
                }}>
                <Notices projectId={null} style={styles.notices} />
                {novels.length === 0 && <Welcome />}
            </ListScreen>
            {deleting && <DeleteNovelSheet novel={deleting} onClose={() => setDeleting(null)} />}
            {isPasting && <PasteMessageSheet onClose={() => setPasting(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    add: {
        position: "absolute",
        right: SPACE.gutter,
        bottom: SPACE.xl,
        width: SIZE.floatingButton,
        height: SIZE.floatingButton,
        borderRadius: RADIUS.round,
    },
    notices: { marginBottom: SPACE.l },
    ending: { paddingVertical: SPACE.l },
});
