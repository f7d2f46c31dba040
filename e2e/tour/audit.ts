import axe from 'axe-core'
import { join } from 'node:path'
import { LAPTOP, PHONE } from '../support/phone'
import { faultyControls, hiddenHeight, scaleText, seriousViolations, sidewaysOverflow } from './pageChecks'

const MIN_TOUCH_PX = 44
const SMALL_PHONE = { width: 320, height: 568 }
const TABLET = { width: 768, height: 1024 }
const TALLEST_PICTURE = 2000
const SETTLE_MS = 700
const PICTURES = process.env.TOUR_PICTURES

const waitForPaint = (page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) {
      await new Promise(requestAnimationFrame)
    }
  })

const resize = (page, size) => page.setViewportSize(size).then(() => waitForPaint(page))

const setColorScheme = (page, colorScheme) => page.emulateMedia({ colorScheme }).then(() => waitForPaint(page))

/** Checks again after a problem, because a dialog that is still fading in has low contrast for a moment. */
const lastingProblems = async (page, pageCheck, argument, tries = 4) => {
  const problems = await page.evaluate(pageCheck, argument)
  if (problems.length === 0 || tries === 1) {
    return problems
  }
  await page.waitForTimeout(SETTLE_MS)
  return lastingProblems(page, pageCheck, argument, tries - 1)
}

/** Lists the screen's problems, and leaves it as it was. With TOUR_PICTURES set, it saves pictures in that folder. */
export const auditScreen = async (page, name, { onLaptop = false } = {}) => {
  const savePicture = async (view, { size = page.viewportSize(), whole = false } = {}) => {
    if (PICTURES) {
      await resize(page, size)
      const extraHeight = whole ? await page.evaluate(hiddenHeight) : 0
      await resize(page, { ...size, height: Math.min(TALLEST_PICTURE, size.height + extraHeight) })
      await page.screenshot({ path: join(PICTURES, view, `${name}.png`) })
    }
  }
  const problems = []
  const check = async (view, pageCheck, argument) => {
    const found = await lastingProblems(page, pageCheck, argument)
    problems.push(...found.map((problem) => `${name}, ${view}: ${problem}`))
  }

  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source)
  }

  await resize(page, SMALL_PHONE)
  await check('320 px', faultyControls, MIN_TOUCH_PX)
  await check('320 px', sidewaysOverflow)
  await check('light', seriousViolations)
  await savePicture('320')

  await setColorScheme(page, 'dark')
  await check('dark', seriousViolations, { runOnly: ['color-contrast'] })
  await savePicture('768-dark', { size: TABLET })
  await setColorScheme(page, 'light')

  await resize(page, PHONE.viewport)
  await page.evaluate(scaleText, 2)
  await check('200% text', sidewaysOverflow)
  await savePicture('large-text', { whole: true })
  await page.evaluate(scaleText, 1)

  await savePicture('390', { size: PHONE.viewport, whole: true })

  if (onLaptop) {
    await resize(page, LAPTOP)
    await check('1366 px', faultyControls, MIN_TOUCH_PX)
    await check('1366 px', sidewaysOverflow)
    await check('1366 px', seriousViolations)
    await savePicture('1366', { whole: true })
  }
  await resize(page, PHONE.viewport)
  return problems
}
