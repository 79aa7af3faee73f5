export const MOTION = {
    fade: 200,
    fill: 800,
    confetti: 1600,
    toast: 5000,
    beforeProgress: 200,
    doubleTap: 500,
} as const;

export const OPACITY = { pressed: 0.6, disabled: 0.45 } as const;
