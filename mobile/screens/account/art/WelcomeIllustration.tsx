import { StyleSheet } from 'react-native'
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg'
import { dusk } from '@/config/theme'
import Skyline from './Skyline'

const STARS = [
  [46, 96],
  [96, 122],
  [150, 100],
  [188, 134],
  [262, 108],
  [306, 132],
  [424, 146],
  [452, 84],
  [24, 150],
  [70, 30],
  [214, 52],
  [290, -10],
  [330, 56],
  [410, -40],
  [136, -24],
] as const

const Wheel = ({ x }: { x: number }) => (
  <G transform={`translate(${x} 350)`}>
    <Circle r={27} fill={dusk.road} />
    <Circle r={22} fill={dusk.glass} />
    <Circle r={13} fill={dusk.shade} />
    <Path d="M0 0V-13M0 0l12.4-4M0 0l7.6 10.5M0 0l-7.6 10.5M0 0l-12.4-4" stroke={dusk.glass} strokeWidth={2.5} />
    <Circle r={4} fill={dusk.paint} />
  </G>
)

const Car = () => (
  <G>
    <Path d="M356 314L480 296V366L356 324Z" fill="url(#beam)" />
    <Ellipse cx={238} cy={372} rx={136} ry={6} fill={dusk.near} />
    <Path
      fill={dusk.paint}
      d="M120 352c-6-2-8-8-8-16l1-24c0-6 3-10 6-14l17-27c4-6 10-9 18-10c30-4 70-4 96-1c8 1 14 4 20 8l35 27c22 3 40 7 51 13c7 4 9 10 9 18v14c0 8-4 12-10 12Z"
    />
    <Path fill={dusk.shade} d="M112 338h253v2c0 8-4 12-10 12H120c-5-2-8-7-8-14Z" />
    <Path fill={dusk.glass} d="M141 295l12-20c2-3 5-5 9-5l40-3v29ZM208 267c14 0 28 0 39 1c7 1 12 3 17 7l28 23-84-2Z" />
    <Path
      d="M205 299v39M283 301c3 12 2 24-3 37M214 307h12M152 305h12"
      stroke={dusk.shade}
      strokeWidth={2}
      strokeLinecap="round"
      fill="none"
    />
    <Path d="M113 320h251" stroke={dusk.horizon} strokeWidth={4} />
    <Path fill={dusk.glow} d="M338 305c8 1 15 3 20 6l4 5h-15c-4-2-7-6-9-11Z" />
    <Path fill={dusk.horizon} d="M119 299h11l-4 11h-13c1-4 3-8 6-11Z" />
    <Wheel x={164} />
    <Wheel x={316} />
  </G>
)

const OpenPadlock = () => (
  <G transform="translate(226 200)">
    <Circle r={52} fill={dusk.paint} opacity={0.1} />
    <Circle r={40} fill={dusk.paint} opacity={0.16} />
    <Path d="M-9 25L0 38L9 25Z" fill={dusk.paint} />
    <Circle r={28} fill={dusk.paint} />
    <Path d="M-6-2v-7a7 7 0 0 1 13.5-2.5" stroke={dusk.horizon} strokeWidth={3.5} strokeLinecap="round" fill="none" />
    <Rect x={-11} y={-3} width={22} height={17} rx={3.5} fill={dusk.horizon} />
    <Circle cy={5.5} r={2.5} fill={dusk.paint} />
  </G>
)

/** A car unlocking in Georgetown after dark. It fills its parent, and is cropped at the top or sides to fit. */
const WelcomeIllustration = () => (
  <Svg
    style={StyleSheet.absoluteFill}
    width="100%"
    height="100%"
    viewBox="0 -110 480 510"
    preserveAspectRatio="xMidYMax slice"
    aria-hidden
  >
    <Defs>
      <LinearGradient id="sky" x1={0} y1={0} x2={0} y2={1}>
        <Stop offset={0} stopColor={dusk.zenith} />
        <Stop offset={0.56} stopColor={dusk.sky} />
        <Stop offset={0.9} stopColor={dusk.horizon} />
      </LinearGradient>
      <LinearGradient id="beam" x1={0} y1={0} x2={1} y2={0}>
        <Stop offset={0} stopColor={dusk.glow} stopOpacity={0.7} />
        <Stop offset={1} stopColor={dusk.glow} stopOpacity={0} />
      </LinearGradient>
    </Defs>
    <Rect width={480} height={332} fill="url(#sky)" />
    {STARS.map(([x, y], index) => (
      <Circle key={x} cx={x} cy={y} r={index % 3 === 0 ? 1.4 : 0.9} fill={dusk.paint} opacity={0.75} />
    ))}
    <Path d="M376 64a17 17 0 1 0 14 24a14 14 0 0 1-14-24Z" fill={dusk.glow} />
    <Skyline />
    <Rect y={330} width={480} height={70} fill={dusk.road} />
    <Car />
    <OpenPadlock />
  </Svg>
)

export default WelcomeIllustration
