import type { InspectionShot } from '@rental/rules'

export const SHOT_FRAME = { width: 320, height: 180 }

interface Drawing {
  edge: string
  detail: string
}

const circle = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`

const noseRight: Drawing = {
  edge:
    'M44 134H22Q12 133 11 124L10 102Q10 92 16 84L35 52Q40 44 54 42Q112 35 168 40Q183 42 195 50L234 77Q277 82 297 92Q310 99 310 112V125Q309 134 299 134H280' +
    `A28 28 0 1 0 224 134H100A28 28 0 1 0 44 134${circle(72, 132, 22)}${circle(252, 132, 22)}`,
  detail:
    'M50 74L63 53Q114 45 165 49Q179 50 189 57L217 79ZM136 47L140 124M84 51L80 75Q82 94 102 106L110 124H214Q219 102 217 79M150 89h14M92 87h14' +
    `M280 88Q286 101 308 104M16 84L36 86Q32 97 10 99${circle(72, 132, 11)}${circle(252, 132, 11)}`,
}

const END_ON =
  'M160 12Q128 12 110 15Q100 17 95 27L79 62Q60 74 58 96V138Q58 150 70 150H250Q262 150 262 138V96Q260 74 241 62L225 27Q220 17 210 15Q192 12 160 12Z' +
  'M64 149v15q0 6 6 6h20q6 0 6-6v-14M256 149v15q0 6-6 6h-20q-6 0-6-6v-14M78 62L72 52H54q-7 0-7 6t8 7l19 1M242 62l6-10h18q7 0 7 6t-8 7l-19 1'

const front: Drawing = {
  edge: END_ON,
  detail:
    'M106 28Q160 19 214 28L228 62Q160 55 92 62ZM68 84Q96 85 112 102Q86 105 68 98ZM252 84Q224 85 208 102Q234 105 252 98ZM122 94H198L190 107H130Z' +
    `M134 120h52v17h-52ZM100 68Q106 82 118 90M220 68Q214 82 202 90${circle(82, 129, 6)}${circle(238, 129, 6)}`,
}

const rear: Drawing = {
  edge: END_ON,
  detail:
    'M108 29Q160 23 212 29L224 60Q160 66 96 60ZM160 60l30-7M64 78L106 82V96L60 98M256 78L214 82V96L260 98M134 86h52v17h-52Z' +
    'M92 97Q94 116 108 117H212Q226 116 228 97M74 135h22M224 135h22',
}

const dashboard: Drawing = {
  edge:
    'M14 140Q10 64 56 36Q92 14 160 14T264 36Q310 64 306 140Q305 160 284 160H36Q15 160 14 140Z' +
    `${circle(86, 88, 44)}${circle(234, 88, 44)}M126 128h68v22h-68Z`,
  detail:
    'M86 88L62 68M52 88h7M86 54v7M120 88h-7M110 64l-5 5M234 88L252 62M200 88h7M234 54v7M268 88h-7M210 64l5 5' +
    'M225 122v-16h12v16M222 122h18M237 111h5v7h4v-11M138 135v8M149 135v8M160 135v8M171 135v8M182 135v8' +
    `${circle(86, 88, 3)}${circle(234, 88, 3)}`,
}

export const SHOT_DRAWINGS: Record<InspectionShot, Drawing & { mirrored?: true }> = {
  front,
  right: noseRight,
  rear,
  left: { ...noseRight, mirrored: true },
  dashboard,
}
