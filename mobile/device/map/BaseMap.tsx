import type { ZoomTransform } from 'd3-zoom'
import { useId } from 'react'
import { useTheme } from '@/config/theme'
import { t } from '@/lang/i18n'
import { project, roundLength, scaleAtZoom, type Size } from '@/utils/mercator'
import geometry from './guyana.json'
import { SCALE_BAR_PX } from './ScaleBar'

interface Pixel {
  x: number
  y: number
}

interface BaseMapProps {
  view: ZoomTransform
  size: Size
  pixelM: number
  /** Marker positions. A town's name is moved or hidden to keep clear of them. */
  covered: Pixel[]
}

const toRings = (rings: number[][]) =>
  rings.map((flat) =>
    flat.flatMap((lng, index) => (index % 2 === 0 ? [project({ lng, lat: flat[index + 1] ?? 0 })] : [])),
  )

const COUNTRY = toRings(geometry.country)
const CONTINENT = toRings(geometry.continent)
const TOWNS = geometry.towns.map((town) => ({
  ...town,
  ...project(town),
  minScale: scaleAtZoom([0, 6.5, 8.5, 10][town.rank - 1] ?? 0),
}))
const OCEAN_NAMES = [
  { lat: 6.85, lng: -58.145, zoom: 11 },
  { lat: 7.1, lng: -57.85, zoom: 8 },
  { lat: 8.6, lng: -57.3, zoom: 0 },
].map((spot) => ({ ...project(spot), minScale: scaleAtZoom(spot.zoom) }))
const SHALLOWS_PX = [36, 14]
const CLOSE_PIXEL_M = 50
const LETTER_PX = 10
const EDGE_PX = 30

/** Land, sea and town names. Grid squares are as wide as the scale bar, to give a sense of distance inland. */
const BaseMap = ({ view, size, pixelM, covered }: BaseMapProps) => {
  const { colors } = useTheme()
  const gridId = useId()
  const toPathPoint = ({ x, y }: Pixel) => `${view.applyX(x).toFixed(1)} ${view.applyY(y).toFixed(1)}`
  const outline = (rings: typeof COUNTRY) => rings.map((ring) => `M${ring.map(toPathPoint).join('L')}Z`).join('')
  const country = outline(COUNTRY)
  const square = roundLength(SCALE_BAR_PX * pixelM) / pixelM
  const origin = TOWNS[0] ?? { x: 0, y: 0 }

  const isClear = ({ x, y }: Pixel) =>
    !covered.some((marker) => Math.abs(marker.x - x) < 80 && marker.y - y < 50 && y - marker.y < 35)
  const fitsInView = ({ name, x, y }: Pixel & { name: string }) =>
    Math.min(x, size.width - x) > (name.length * LETTER_PX) / 2 && Math.min(y, size.height - y) > EDGE_PX
  // When zoomed in, a name can move down to clear a marker and still be inside its town.
  const offsets = pixelM < CLOSE_PIXEL_M ? [0, 40] : [0]
  const placeName = (town: (typeof TOWNS)[number]) =>
    offsets.map((offset) => ({ ...town, x: view.applyX(town.x), y: view.applyY(town.y) + offset })).find(isClear)
  const towns = TOWNS.filter(({ minScale }) => view.k >= minScale)
    .flatMap((town) => placeName(town) ?? [])
    .filter(fitsInView)
  const ocean = OCEAN_NAMES.filter(({ minScale }) => view.k >= minScale)
    .map(({ x, y }) => ({ name: t('booking.map.ocean'), x: view.applyX(x), y: view.applyY(y) }))
    .find(fitsInView)

  return (
    <>
      <pattern
        id={gridId}
        patternUnits="userSpaceOnUse"
        width={square}
        height={square}
        x={view.applyX(origin.x) % square}
        y={view.applyY(origin.y) % square}
      >
        <path d={`M0 0.5H${square}M0.5 0V${square}`} stroke={colors.mapLine} />
      </pattern>
      {SHALLOWS_PX.map((width) => (
        <path
          key={width}
          d={country}
          fill="none"
          stroke={colors.mapLand}
          strokeOpacity={0.18}
          strokeWidth={width}
          strokeLinejoin="round"
        />
      ))}
      <path d={outline(CONTINENT)} fill={colors.mapAbroad} />
      <path d={country} fill={colors.mapLand} stroke={colors.outline} strokeOpacity={0.45} strokeLinejoin="round" />
      <path d={country} fill={`url(#${gridId})`} opacity={0.7} />
      <g
        textAnchor="middle"
        dominantBaseline="middle"
        fontFamily="-apple-system, 'Segoe UI', Roboto, sans-serif"
        fill={colors.mapLabel}
        strokeWidth={3}
        strokeLinejoin="round"
        paintOrder="stroke"
      >
        {ocean && (
          <text x={ocean.x} y={ocean.y} fontSize={14} fontStyle="italic" letterSpacing={2}>
            {ocean.name}
          </text>
        )}
        {towns.map(({ name, rank, x, y }) => (
          <text
            key={name}
            x={x}
            y={y}
            fontSize={rank === 1 ? 17 : 13}
            fontWeight={rank < 3 ? 600 : 400}
            stroke={colors.mapLand}
          >
            {name}
          </text>
        ))}
      </g>
    </>
  )
}

export default BaseMap
