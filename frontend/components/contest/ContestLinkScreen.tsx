import { readContestCode, type ContestLink } from "@inkpace/shared/contestCode";
import { useLocalSearchParams } from "expo-router";
import { failureMessage } from "@/services/failureMessage";
import { NewProjectScreen } from "../form/NewProjectScreen";
import { ObstacleScreen } from "../trouble/ObstacleScreen";
import { FriendProgressScreen } from "./FriendProgressScreen";

function read(code: string): ContestLink | { kind: "refused"; message: string } {
    try {
        return readContestCode(code);
    } catch (error) {
        return { kind: "refused", message: failureMessage(error, "open this link") };
    }
}

export function ContestLinkScreen() {
    const code = String(useLocalSearchParams().code ?? "");
    const link = read(code);
    if (link.kind === "invite") return <NewProjectScreen key={code} goal={link.goal} />;
    if (link.kind === "progress") return <FriendProgressScreen key={code} friend={link.friend} />;
    return <ObstacleScreen title="This link won’t open" message={link.message} back="/" />;
}
