import { useEffect, useState } from "react";
import { useApp } from "@/hooks/useApp";
import { usePalette } from "@/hooks/usePalette";
import { Hairline } from "../ui/ProgressBar";

export function SprintHairline() {
    const { sprinter } = useApp();
    const [elapsed, setElapsed] = useState(sprinter.elapsed);
    useEffect(() => {
        const timer = setInterval(() => setElapsed(sprinter.elapsed()), 1000);
        return () => clearInterval(timer);
    }, [sprinter]);
    return <Hairline label="Sprint time" fraction={elapsed} color={usePalette().accent} />;
}
