import { standingsOf } from "@inkpace/shared/contest";
import type { Friend, Novel } from "@inkpace/shared/model";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { ICON_OVERHANG, SIZE } from "@/constants/layout";
import { useApp, useFormat, useNow } from "@/hooks/useApp";
import { useEntrantColor } from "@/hooks/useEntrantColor";
import { IconButton } from "../inputs/IconButton";
import { ConfirmSheet } from "../modals/ConfirmSheet";
import { Dot } from "../ui/Dot";
import { Row, Rows } from "../ui/Row";
import { Section } from "../ui/Section";
import { InviteSheet } from "./InviteSheet";
import { PasteMessageSheet } from "./PasteMessageSheet";
import { ShareProgressSheet } from "./ShareProgressSheet";

export function Contest({ novel }: { novel: Novel }) {
    const { library } = useApp();
    const format = useFormat();
    const now = useNow();
    const colorOf = useEntrantColor(novel);
    const [sheet, setSheet] = useState<"invite" | "progress" | "paste" | null>(null);
    const [removing, setRemoving] = useState<Friend | null>(null);
    const standings = novel.friends.length > 0 ? standingsOf(novel) : [];
    const close = () => setSheet(null);

    return (
        <Section title={standings.length > 0 ? "Standings" : "With friends"}>
            <Rows>
                {standings.map(({ place, total, targetWords, friend }) => (
                    <Row
                        key={friend?.id ?? "own"}
                        testID="standing"
                        leading={
                            <View style={styles.swatch}>
                                <Dot color={colorOf(friend)} />
                            </View>
                        }
                        title={`${format.number(place)}. ${friend?.name ?? "You"}`}
                        caption={`${format.number(total)} of ${format.words(targetWords)}${friend ? ` · ${format.age(new Date(friend.sentAt), now)}` : ""}`}
                        trailing={
                            friend && (
                                <IconButton
                                    icon="x"
                                    tone="muted"
                                    label={`Remove ${friend.name}`}
                                    onPress={() => setRemoving(friend)}
                                    style={styles.remove}
                                />
                            )
                        }
                    />
                ))}
                <Row icon="user-plus" title="Invite a friend" onPress={() => setSheet("invite")} />
                <Row icon="send" title="Share progress" onPress={() => setSheet("progress")} />
                <Row icon="clipboard" title="Paste a friend’s message" onPress={() => setSheet("paste")} />
            </Rows>
            {sheet === "invite" && <InviteSheet goal={novel.project} onClose={close} />}
            {sheet === "progress" && <ShareProgressSheet novel={novel} onClose={close} />}
            {sheet === "paste" && <PasteMessageSheet projectId={novel.project.id} onClose={close} />}
            {removing && (
                <ConfirmSheet
                    title={`Remove ${removing.name}?`}
                    consequence="They leave your standings and chart. Opening a message from them brings them back."
                    verb="Remove"
                    onConfirm={() => library.removeFriend(novel.project.id, removing.id)}
                    onClose={() => setRemoving(null)}
                />
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    swatch: { width: SIZE.icon, alignItems: "center" },
    remove: { marginRight: -ICON_OVERHANG },
});
