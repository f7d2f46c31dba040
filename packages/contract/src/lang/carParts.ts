import type { CarPart } from '@rental/rules'

/** The app and the condition report name a damaged part alike. */
export const carPartNames: Record<CarPart, string> = {
  frontBumper: 'Front bumper',
  rearBumper: 'Rear bumper',
  leftFrontWheel: 'Left front wheel',
  rightFrontWheel: 'Right front wheel',
  leftRearWheel: 'Left rear wheel',
  rightRearWheel: 'Right rear wheel',
  leftMirror: 'Left mirror',
  rightMirror: 'Right mirror',
  leftFrontWing: 'Left front wing',
  rightFrontWing: 'Right front wing',
  leftFrontDoor: 'Left front door',
  rightFrontDoor: 'Right front door',
  leftRearDoor: 'Left rear door',
  rightRearDoor: 'Right rear door',
  leftRearWing: 'Left rear wing',
  rightRearWing: 'Right rear wing',
  bonnet: 'Bonnet',
  windscreen: 'Windscreen',
  roof: 'Roof',
  rearWindow: 'Rear window',
  boot: 'Boot',
}
