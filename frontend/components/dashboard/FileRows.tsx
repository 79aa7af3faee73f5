import type { Novel } from "@inkpace/shared/model";
import { router } from "expo-router";
import { pageOf } from "@/hooks/routes";
import { useBackupSummary } from "@/hooks/useBackupSummary";
import { usePickFiles } from "@/hooks/usePickFiles";
import { Row, Rows } from "../ui/Row";

export function FileRows({ novel }: { novel: Novel }) {
    const { id } = novel.project;
    const pickFiles = usePickFiles(() => router.push(pageOf(id, "import")));
    return (
        <Rows>
            <Row
                icon="cloud"
                title="Backup"
                caption={useBackupSummary(novel)}
                onPress={() => router.push(pageOf(id, "backup"))}
            />
            <Row icon="upload" title="Export" onPress={() => router.push(pageOf(id, "backup"))} />
            <Row icon="file-plus" title="Import text" onPress={pickFiles} />
        </Rows>
    );
}
