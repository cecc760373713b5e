/** Reanimated follows the system's reduced-motion setting by default. */
export const SPRING = { damping: 20, stiffness: 300, mass: 0.6 };
