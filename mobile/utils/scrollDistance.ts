/** A stretch of the window, from top to bottom. */
export interface Span {
  top: number
  bottom: number
}

/**
 * The least scroll, downwards when positive, that shows the first of `wanted` and as many of the others as fit with it.
 * Of something taller than `visible`, the top is shown.
 */
export const scrollDistance = (visible: Span, [first, ...others]: Span[]) => {
  if (!first) {
    return 0
  }
  const shown = others.reduce((span, next) => {
    const both = { top: Math.min(span.top, next.top), bottom: Math.max(span.bottom, next.bottom) }
    return both.bottom - both.top <= visible.bottom - visible.top ? both : span
  }, first)
  return Math.min(shown.top - visible.top, Math.max(0, shown.bottom - visible.bottom))
}
