import type { Novel } from "@inkpace/shared/model";
import { dashboardOf } from "@/hooks/routes";
import { Screen } from "../ui/Screen";
import { BackupControls } from "./BackupControls";
import { CloudConnection } from "./CloudConnection";
import { ExportSection } from "./ExportSection";

export function BackupScreen({ novel }: { novel: Novel }) {
    return (
        <Screen title="Backup & export" back={dashboardOf(novel.project.id)}>
            <CloudConnection>{(backups) => <BackupControls backups={backups} />}</CloudConnection>
            <ExportSection novel={novel} />
        </Screen>
    );
}
