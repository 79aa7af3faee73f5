import type { Href } from "expo-router";
import { Button } from "../inputs/Button";
import { Message } from "../ui/Message";
import { Screen } from "../ui/Screen";

interface Props {
    title: string;
    message: string;
    back?: Href;
    retry?(): void;
}

export function ObstacleScreen({ title, message, back, retry }: Props) {
    return (
        <Screen title={title} back={back}>
            <Message>{message}</Message>
            {retry && <Button label="Try again" onPress={retry} />}
        </Screen>
    );
}
