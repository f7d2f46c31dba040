import type { ZoomTransform } from 'd3-zoom'
import { useId } from 'react'
import { useTheme } from '@/config/theme'
import { project, roundLength, scaleAtZoom } from '@/utils/mercator'
import geometry from './guyana.json'
import { SCALE_BAR_PX } from './ScaleBar'

interface GroundProps {
  view: ZoomTransform
  pixelM: number
  /** Where markers are, which a town's name gives way to. */
  covered: { x: number, y: number }[]
}

const toRings = (rings: number[][]) => rings.map((flat) =>
  flat.flatMap((lng, index) => index % 2 === 0 ? [project({ lng, lat: flat[index + 1] ?? 0 })] : []))

const COUNTRY = toRings(geometry.country)
const CONTINENT = toRings(geometry.continent)
const TOWNS = geometry.towns.map((town) => ({ ...town, ...project(town), from: scaleAtZoom([0, 6.5, 8.5, 10][town.rank - 1] ?? 0) }))

/** Land, sea and town names. The grid's squares are as long as the scale bar, so distances can be read where there is no coast. */
const Ground = ({ view, pixelM, covered }: GroundProps) => {
  const { colors } = useTheme()
  const gridId = useId()
  const outline = (rings: typeof COUNTRY) => rings.map((ring) => `M${ring.map(({ x, y }) => `${view.applyX(x).toFixed(1)} ${view.applyY(y).toFixed(1)}`).join('L')}Z`).join('')
  const country = outline(COUNTRY)
  const square = roundLength(SCALE_BAR_PX * pixelM) / pixelM
  const origin = TOWNS[0] ?? { x: 0, y: 0 }

  const towns = TOWNS.filter(({ from }) => view.k >= from)
    .map((town) => ({ ...town, x: view.applyX(town.x), y: view.applyY(town.y) }))
    .filter(({ x, y }) => !covered.some((marker) => Math.abs(marker.x - x) < 75 && marker.y - y < 45 && y - marker.y < 35))

  return (
    <>
      <pattern id={gridId} patternUnits="userSpaceOnUse" width={square} height={square} x={view.applyX(origin.x) % square} y={view.applyY(origin.y) % square}>
        <path d={`M0 0.5H${square}M0.5 0V${square}`} stroke={colors.mapLine} />
      </pattern>
      <path d={outline(CONTINENT)} fill={colors.mapAbroad} />
      <path d={country} fill={colors.mapLand} stroke={colors.outline} strokeOpacity={0.45} strokeLinejoin="round" />
      <path d={country} fill={`url(#${gridId})`} opacity={0.7} />
      {towns.map(({ name, rank, x, y }) => (
        <text
          key={name}
          x={x}
          y={y}
          dy="0.35em"
          textAnchor="middle"
          fontFamily="system-ui, sans-serif"
          fontSize={rank === 1 ? 16 : 13}
          fontWeight={rank < 3 ? 600 : 400}
          fill={colors.mapLabel}
          stroke={colors.mapLand}
          strokeWidth={3}
          strokeLinejoin="round"
          paintOrder="stroke"
        >
          {name}
        </text>
      ))}
    </>
  )
}

export default Ground
