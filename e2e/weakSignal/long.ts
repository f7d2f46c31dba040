import { FAULTS } from './faults'
import { testUnderFault } from './run'
import { SCENARIOS } from './scenarios'

for (const scenario of SCENARIOS) {
  for (const fault of Object.keys(FAULTS)) {
    testUnderFault(scenario, fault)
  }
}
