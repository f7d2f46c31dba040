/**
 * A failure that waiting will not mend, such as a refused password or a full disk, so the operator is told at once.
 * Its message is logged and shown to staff: it says what to mend, and holds no secret and nobody's address.
 */
export class ServiceFault extends Error {}

const LONGEST_QUOTE = 400

/** Another service's words, made fit to log and to show. */
export const withoutAddresses = (words = '') => words.slice(0, LONGEST_QUOTE).replace(/\S+@\S*/g, '(an address)')
