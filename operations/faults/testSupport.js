// The tests' own helpers carry no types. testSupport.d.ts gives those of the parts that the run uses.
export { CHALLENGE_PASSWORD, GATEWAY_CARDS } from '../../backend/__tests__/support/powerTranzBooks'
export { visitBank } from '../../backend/__tests__/support/powerTranzFake'
export { anyPhoto } from '../../backend/__tests__/support/pictures'
export { launch, runToEnd, startFakes } from '../__tests__/support/production'
export { STARTER_RELAY } from '../../backend/__tests__/support/fakeTraccar'
