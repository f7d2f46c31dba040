/** On the car seen from above, from 0 to 1: `x` from its left side to its right, `y` from its front to its rear. */
export interface Spot {
  x: number
  y: number
}

// The first area that holds a spot names it. Each is [from x, from y, to x, to y], then the spot that stands for the
// part.
const AREAS = {
  frontBumper: [0, 0, 1, 0.1, { x: 0.5, y: 0.05 }],
  rearBumper: [0, 0.92, 1, 1, { x: 0.5, y: 0.95 }],
  leftFrontWheel: [0, 0.13, 0.135, 0.29, { x: 0.1, y: 0.21 }],
  rightFrontWheel: [0.865, 0.13, 1, 0.29, { x: 0.9, y: 0.21 }],
  leftRearWheel: [0, 0.71, 0.135, 0.87, { x: 0.1, y: 0.79 }],
  rightRearWheel: [0.865, 0.71, 1, 0.87, { x: 0.9, y: 0.79 }],
  leftMirror: [0, 0.32, 0.135, 0.41, { x: 0.08, y: 0.37 }],
  rightMirror: [0.865, 0.32, 1, 0.41, { x: 0.92, y: 0.37 }],
  leftFrontWing: [0, 0, 0.26, 0.33, { x: 0.2, y: 0.24 }],
  rightFrontWing: [0.74, 0, 1, 0.33, { x: 0.8, y: 0.24 }],
  leftFrontDoor: [0, 0.33, 0.29, 0.55, { x: 0.19, y: 0.46 }],
  rightFrontDoor: [0.71, 0.33, 1, 0.55, { x: 0.81, y: 0.46 }],
  leftRearDoor: [0, 0.55, 0.29, 0.73, { x: 0.19, y: 0.63 }],
  rightRearDoor: [0.71, 0.55, 1, 0.73, { x: 0.81, y: 0.63 }],
  leftRearWing: [0, 0.73, 0.28, 1, { x: 0.21, y: 0.83 }],
  rightRearWing: [0.72, 0.73, 1, 1, { x: 0.79, y: 0.83 }],
  bonnet: [0, 0, 1, 0.28, { x: 0.5, y: 0.18 }],
  windscreen: [0, 0.28, 1, 0.42, { x: 0.5, y: 0.35 }],
  roof: [0, 0.42, 1, 0.74, { x: 0.5, y: 0.58 }],
  rearWindow: [0, 0.74, 1, 0.84, { x: 0.5, y: 0.79 }],
  boot: [0, 0.84, 1, 1, { x: 0.5, y: 0.88 }],
} as const

export type CarPart = keyof typeof AREAS

export const CAR_PARTS = Object.keys(AREAS) as CarPart[]

export const spotOf = (part: CarPart): Spot => AREAS[part][4]

export const partAt = ({ x, y }: Spot): CarPart =>
  CAR_PARTS.find((part) => {
    const [left, top, right, bottom] = AREAS[part]
    return x >= left && x <= right && y >= top && y <= bottom
  }) ?? 'roof'
