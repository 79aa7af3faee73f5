import { ObstacleScreen } from "@/components/trouble/ObstacleScreen";

export default function NotFound() {
    return (
        <ObstacleScreen
            title="Nothing is here"
            message="This link leads nowhere in Inkpace. Go back to your novels."
            back="/"
        />
    );
}
