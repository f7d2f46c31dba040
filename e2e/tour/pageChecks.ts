// These run inside the page, so each must stand alone.

/** Says what is wrong with each control in front: no role, no label, or too small for a thumb. */
export const faultyControls = (leastPx) => {
  const ROLES =
    'input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab], [role=link], [role=row]:has([role=button])'
  const front = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body
  const pressable = (element) =>
    getComputedStyle(element).cursor === 'pointer' && getComputedStyle(element.parentElement).cursor !== 'pointer'

  return [...front.querySelectorAll('*')]
    .filter((element) => element.checkVisibility() && (element.matches(ROLES) || pressable(element)))
    .flatMap((control) => {
      // An icon is a character from Unicode's private area.
      const label = (control.ariaLabel ?? control.textContent).replace(/\p{Co}/gu, '').trim()
      const { width, height } = control.getBoundingClientRect()
      return [
        !control.matches(ROLES) && `"${label}" has no role`,
        !label && `${control.outerHTML.slice(0, 120)} has no label`,
        Math.round(Math.min(width, height)) < leastPx && `"${label}" is ${width} by ${height}`,
      ].filter(Boolean)
    })
}

/** The words and controls that reach past a side of the screen. A map and a row that scrolls sideways may. */
export const sidewaysOverflow = () => {
  const pans = (element) => {
    if (!element) {
      return false
    }
    const { overflowX, overflowY } = getComputedStyle(element)
    const isMap = overflowX === 'clip'
    const scrollsSideways = overflowX === 'auto' && overflowY === 'hidden'
    return isMap || scrollsSideways || pans(element.parentElement)
  }

  return [...document.querySelectorAll('[dir=auto], input, textarea, img, [role=button]')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect()
      return element.checkVisibility() && (left < -1 || right > innerWidth + 1) && !pans(element)
    })
    .map((element) => `"${element.ariaLabel ?? element.textContent}" overflows`)
}

/** Scales text as a phone's font setting does. The web build drops a Text's limits, so they are read from React. */
export const scaleText = (scale) => {
  const limitOf = (element) => {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))]
    for (; fiber && (fiber.stateNode === element || typeof fiber.type !== 'string'); fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {}
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return maxFontSizeMultiplier ?? 1
      }
    }
    return Infinity
  }

  document.getElementById('text-scale')?.remove()
  const rules = [...document.querySelectorAll('[dir=auto], input, textarea')].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element)
    const scaled = (length) => `${parseFloat(length) * Math.min(scale, limitOf(element))}px !important`
    element.dataset.text = index
    return `[data-text="${index}"] { font-size: ${scaled(fontSize)}; line-height: ${scaled(lineHeight)} }`
  })
  if (scale !== 1) {
    document.head.append(
      Object.assign(document.createElement('style'), { id: 'text-scale', textContent: rules.join('\n') }),
    )
  }
}

/** How much taller the screen would have to be to show everything at once. */
export const hiddenHeight = () =>
  Math.max(
    0,
    ...[...document.querySelectorAll('div')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight),
  )

export const seriousViolations = async (options) => {
  const { violations } = await window.axe.run({ resultTypes: ['violations'], iframes: false, ...options })
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${id}: ${failureSummary} ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
      ),
    )
}
