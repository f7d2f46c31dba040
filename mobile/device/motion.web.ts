// Reanimated is a large download, so the web build leaves it out.
export const useReducedMotion = () => matchMedia('(prefers-reduced-motion: reduce)').matches
