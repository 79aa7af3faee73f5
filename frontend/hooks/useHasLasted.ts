import { useEffect, useState } from "react";

/** Turns true once the component has been shown for this long. */
export function useHasLasted(milliseconds: number): boolean {
    const [hasLasted, setLasted] = useState(milliseconds === 0);
    useEffect(() => {
        const timer = setTimeout(() => setLasted(true), milliseconds);
        return () => clearTimeout(timer);
    }, [milliseconds]);
    return hasLasted;
}
