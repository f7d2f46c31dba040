import { Circle, G, Path } from 'react-native-svg'
import { dusk } from '@/config/theme'

const FRONDS =
  'M0 0C-14-16-34-14-46 2C-30-6-14-6 0 0C-20-2-34 10-38 28C-28 12-14 4 0 0C-4-20-16-30-32-30C-18-24-8-14 0 0C2-20 14-32 30-32C16-24 8-14 0 0C16-16 36-12 46 4C30-6 14-6 0 0C20 0 32 12 34 30C26 14 14 6 0 0Z'

const Palm = ({ transform }: { transform: string }) => (
  <G transform={transform} fill={dusk.near}>
    <Path d="M-2 0C4 50 2 100-8 150H1C9 100 9 50 2 0Z" />
    <Path d={FRONDS} />
  </G>
)

/** Georgetown from the sea wall: the cathedral, Stabroek Market's clock tower, wooden houses and palms. */
const Skyline = () => (
  <G>
    <Path
      fill={dusk.far}
      d="M0 330V284l22-14 22 14v-16h34v10l18-12 18 12v-26l14-16v-22l9-46 9 46v22l14 16v22h24l20-14 20 14v8h30v-20l20-12 20 12v20h110v-14l20-14 20 14v10h36V330Z"
    />
    <Path
      fill={dusk.near}
      d="M290 332v-52l22-16 18 13v-51h-6l9-12v-24h-4l22-34v-14h2v14l22 34h-4v24l9 12h-6v51l18-13 22 16 22-16 22 16h22v52Z"
    />
    <Circle cx={352} cy={203} r={9} fill={dusk.glow} />
    <Path d="M352 197v6l4 2" stroke={dusk.near} strokeWidth={1.6} strokeLinecap="round" fill="none" />
    <Path fill={dusk.near} d="M0 332v-34l30-20 30 20v4h8v-8l26-18 26 18v38Z" />
    <Path
      fill={dusk.glow}
      opacity={0.85}
      d="M341 236h6v14h-6ZM357 236h6v14h-6ZM388 290h7v11h-7ZM410 290h7v11h-7ZM432 290h7v11h-7ZM18 302h8v11h-8ZM35 302h8v11h-8ZM82 298h8v11h-8ZM98 298h8v11h-8Z"
    />
    <Palm transform="translate(78 186)" />
    <Palm transform="translate(34 222) scale(-0.75 0.75)" />
    <Palm transform="translate(428 206) scale(-0.85 0.85)" />
  </G>
)

export default Skyline
