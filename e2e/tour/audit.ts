import axe from 'axe-core'
import { join } from 'node:path'
import { PHONE } from '../support/phone'
import { faultyControls, hiddenHeight, scaleText, seriousViolations, sidewaysOverflow } from './probes'

const THUMB_PX = 44
const SMALL_PHONE = { width: 320, height: 568 }
const TABLET = { width: 768, height: 1024 }
const TALLEST_PICTURE = 2000
const SETTLE_MS = 700
const PICTURES = process.env.TOUR_PICTURES

const painted = (page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) {
      await new Promise(requestAnimationFrame)
    }
  })

const resize = (page, size) => page.setViewportSize(size).then(() => painted(page))

const recolour = (page, colorScheme) => page.emulateMedia({ colorScheme }).then(() => painted(page))

/** A dialog that is still fading in has faults that pass. */
const lasting = async (page, probe, argument, tries = 4) => {
  const problems = await page.evaluate(probe, argument)
  if (problems.length === 0 || tries === 1) {
    return problems
  }
  await page.waitForTimeout(SETTLE_MS)
  return lasting(page, probe, argument, tries - 1)
}

/** Says what is wrong with the screen as it stands, and leaves it as it was. With TOUR_PICTURES set, it saves pictures in that folder. */
export const inspect = async (page, name) => {
  const save = async (view, { size = page.viewportSize(), whole = false } = {}) => {
    if (PICTURES) {
      await resize(page, size)
      await resize(page, {
        ...size,
        height: Math.min(TALLEST_PICTURE, size.height + (whole ? await page.evaluate(hiddenHeight) : 0)),
      })
      await page.screenshot({ path: join(PICTURES, view, `${name}.png`) })
    }
  }
  const problems = []
  const check = async (view, probe, argument) =>
    problems.push(...(await lasting(page, probe, argument)).map((problem) => `${name}, ${view}: ${problem}`))

  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source)
  }

  await resize(page, SMALL_PHONE)
  await check('320 px', faultyControls, THUMB_PX)
  await check('320 px', sidewaysOverflow)
  await check('light', seriousViolations)
  await save('320')

  await recolour(page, 'dark')
  await check('dark', seriousViolations, { runOnly: ['color-contrast'] })
  await save('768-dark', { size: TABLET })
  await recolour(page, 'light')

  await resize(page, PHONE.viewport)
  await page.evaluate(scaleText, 2)
  await check('200% text', sidewaysOverflow)
  await save('large-text', { whole: true })
  await page.evaluate(scaleText, 1)

  await save('390', { size: PHONE.viewport, whole: true })
  await resize(page, PHONE.viewport)
  return problems
}
