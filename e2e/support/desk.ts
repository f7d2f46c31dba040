export const DESKTOP = { viewport: { width: 1400, height: 940 }, hasTouch: false }

/** Opens the desk, and answers its parts: the app's frame, the guide's current step, and any card by its title. */
export const openDesk = async (page) => {
  await page.goto('/demo')
  const card = (name) => page.getByRole('region', { name, exact: true })
  return { app: page.getByTitle('The app').contentFrame(), step: page.locator('[aria-current=step]'), card }
}
