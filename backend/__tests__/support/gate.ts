/** Holds work up for as long as a test needs. */
export const createGate = () => {
  let open
  const opened = new Promise((resolve) => (open = resolve))
  return { open, wait: () => opened }
}
