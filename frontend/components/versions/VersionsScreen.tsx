import { capitalize } from "@inkpace/shared/format";
import type { Chapter, Novel } from "@inkpace/shared/model";
import type { Version } from "@inkpace/shared/versions";
import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { goBack, pageOf } from "@/hooks/routes";
import { useApp, useFormat, useNow } from "@/hooks/useApp";
import { Icon } from "../ui/Icon";
import { Loading } from "../ui/Loading";
import { Divider, Row } from "../ui/Row";
import { ListScreen } from "../ui/Screen";
import { Type } from "../ui/Type";
import { VersionReader } from "./VersionReader";

export function VersionsScreen({ chapter }: { novel: Novel; chapter: Chapter }) {
    const { library, desk } = useApp();
    const format = useFormat();
    const now = useNow();
    const { version } = useLocalSearchParams();
    const versions = useQuery({
        queryKey: ["versions", chapter.id],
        queryFn: () => desk.save().then(() => library.listVersions(chapter)),
    });
    const titleOf = ({ keptAt }: Version) => capitalize(format.moment(new Date(keptAt), now));

    const opened = versions.data?.find(({ fileName }) => fileName === version);
    const open = ({ fileName }: Version) =>
        router.push(pageOf(chapter.projectId, "versions", { chapter: chapter.id, version: fileName }));

    if (opened) return <VersionReader chapter={chapter} version={opened} title={titleOf(opened)} />;
    return (
        <ListScreen
            title="Earlier versions"
            subtitle={<Type as="caption">{`${chapter.title} · ${format.words(chapter.wordCount)} now`}</Type>}
            back={goBack}
            list={{
                data: versions.data,
                ItemSeparatorComponent: Divider,
                renderItem: ({ item }) => (
                    <Row
                        testID="version-row"
                        title={titleOf(item)}
                        caption={format.words(item.wordCount)}
                        trailing={<Icon small name="chevron-right" tone="muted" />}
                        onPress={() => open(item)}
                    />
                ),
            }}>
            <Loading query={versions} label="Looking for versions" attempt="list the versions" />
            {versions.data?.length === 0 && (
                <Type>
                    None yet. A version is kept each time you come back and edit this chapter, and before any big cut.
                </Type>
            )}
        </ListScreen>
    );
}
