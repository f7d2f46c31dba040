import type { Spot } from '@rental/rules'
import { clamp } from './clamp'
import type { Size } from './mercator'

/** A picture's scale, and how far its centre is from its window's. */
export interface Zoom extends Spot {
  scale: number
}

export const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 }

export const MAX_SCALE = 6

/** Scales by `factor` about the window's centre and moves by `shift`. The picture always covers the window. */
export const zoomed = (zoom: Zoom, factor: number, shift: Spot, window: Size): Zoom => {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE)
  const along = (axis: keyof Spot, length: number) => {
    const slack = ((scale - 1) * length) / 2
    return clamp((zoom[axis] * scale) / zoom.scale + shift[axis], -slack, slack)
  }
  return { scale, x: along('x', window.width), y: along('y', window.height) }
}

/** Where one or two fingers are, and how far apart. */
export const pinchOf = ([first, second = first]: readonly Spot[]) =>
  first &&
  second && {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    spread: Math.hypot(first.x - second.x, first.y - second.y),
  }
