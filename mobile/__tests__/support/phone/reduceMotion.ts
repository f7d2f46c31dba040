// Reanimated's native side sets this before any JavaScript runs, so import it first.
globalThis._REANIMATED_IS_REDUCED_MOTION = true
