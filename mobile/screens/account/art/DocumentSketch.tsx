import Svg, { Circle, G, Path, Rect } from 'react-native-svg'
import { useTheme } from '@/config/theme'
import type { DocumentKind } from '../documents/kinds'

interface DocumentSketchProps {
  kind: DocumentKind
  width?: number
}

const DocumentSketch = ({ kind, width = 80 }: DocumentSketchProps) => {
  const { colors } = useTheme()
  const line = { stroke: colors.brand, strokeWidth: 2, strokeLinecap: 'round', fill: 'none' } as const

  return (
    <Svg width={width} height={(width * 3) / 4} viewBox="0 0 80 60" aria-hidden>
      {kind === 'selfie' ? (
        <G>
          <Path
            {...line}
            d="M19 18v-5a4 4 0 0 1 4-4h5M52 9h5a4 4 0 0 1 4 4v5M61 42v5a4 4 0 0 1-4 4h-5M28 51h-5a4 4 0 0 1-4-4v-5"
          />
          <Circle cx={40} cy={24} r={8} fill={colors.brand} />
          <Path fill={colors.brand} d="M27 46c0-15 26-15 26 0Z" />
        </G>
      ) : (
        <G>
          <Rect {...line} x={11} y={11} width={58} height={38} rx={5} fill={colors.card} />
          <Circle cx={27} cy={kind === 'license' ? 29 : 25} r={5} fill={colors.brand} />
          <Path
            fill={colors.brand}
            d={
              kind === 'license'
                ? 'M18 44c0-11 18-11 18 0ZM11 19v-3a5 5 0 0 1 5-5h48a5 5 0 0 1 5 5v3Z'
                : 'M18 40c0-11 18-11 18 0Z'
            }
          />
          {kind === 'license' ? (
            <Path
              fill={colors.brand}
              fillRule="evenodd"
              d="M43 33l3-7h13l3 7v9h-4v-2H47v2h-4ZM47.5 28l-2 4h14l-2-4ZM46 35v2h3v-2ZM56 35v2h3v-2Z"
            />
          ) : (
            <Path {...line} d="M44 23h17M44 30h17M44 37h10" />
          )}
        </G>
      )}
    </Svg>
  )
}

export default DocumentSketch
