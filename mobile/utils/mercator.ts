import type { Point } from '@rental/rules'

export interface Size {
  width: number
  height: number
}

/** A map's scale is the width of the whole world in pixels. Google's zoom level z is a scale of 256 × 2^z. */
export const scaleAtZoom = (zoom: number) => 256 * 2 ** zoom

export const zoomAtScale = (scale: number) => Math.log2(scale / 256)

const EQUATOR_M = 40_075_017
export const CLOSEST_FIT = scaleAtZoom(18)
export const FIT_MARGIN = { x: 60, y: 70 }

const radians = (degrees: number) => (degrees * Math.PI) / 180

/** Web Mercator, on a world that is one unit wide. */
export const project = ({ lat, lng }: Point) => ({
  x: (lng + 180) / 360,
  y: 0.5 - Math.asinh(Math.tan(radians(lat))) / (2 * Math.PI),
})

export const unproject = ({ x, y }: { x: number; y: number }): Point => ({
  lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
  lng: x * 360 - 180,
})

export const metresPerPixel = (lat: number, scale: number) => (EQUATOR_M * Math.cos(radians(lat))) / scale

const extent = (values: number[]) => {
  const [least, most] = [Math.min(...values), Math.max(...values)]
  return { middle: (least + most) / 2, span: most - least }
}

/** The closest view that shows every point, with room for its pin and its name. */
export const fitView = (points: Point[], { width, height }: Size) => {
  const projected = points.map(project)
  const across = extent(projected.map(({ x }) => x))
  const down = extent(projected.map(({ y }) => y))
  const room = (length: number, margin: number) => Math.max(length - 2 * margin, length / 3)
  return {
    centre: unproject({ x: across.middle, y: down.middle }),
    scale: Math.min(CLOSEST_FIT, room(width, FIT_MARGIN.x) / across.span, room(height, FIT_MARGIN.y) / down.span),
  }
}

/** Two corners of a square around a point, to give a view a minimum size. */
export const squareAround = ({ lat, lng }: Point, radiusM: number): Point[] => {
  const degrees = (radiusM * 360) / EQUATOR_M
  return [
    { lat: lat - degrees, lng: lng - degrees },
    { lat: lat + degrees, lng: lng + degrees },
  ]
}

export const midpoint = (points: Point[]): Point => ({
  lat: extent(points.map(({ lat }) => lat)).middle,
  lng: extent(points.map(({ lng }) => lng)).middle,
})

/** The longest of 1, 2 or 5 times a power of ten that is within `metres`. */
export const roundLength = (metres: number) => {
  const power = 10 ** Math.floor(Math.log10(metres))
  return ([5, 2].find((step) => step * power <= metres) ?? 1) * power
}
