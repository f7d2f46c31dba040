import createBidi from 'bidi-js'
import { create, type Font } from 'fontkit'
import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'

const openFont = (name: string) => {
  const font = create(readFileSync(createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`))) as Font
  // The first layout reads the font's tables in one long step, which is better taken before any request waits.
  font.layout('Invoice 1')
  return font
}

// Every document shares them, as reading a font's tables is most of the work.
const FONTS = { regular: openFont('DejaVuSans'), bold: openFont('DejaVuSans-Bold') }

const LINE_SPACING = 1.45
// Given any list of features, PDFKit shapes a run as a whole. Word by word, Arabic comes out in the wrong order.
const AS_ONE_RUN = { features: [], lineBreak: false }

const bidi = createBidi()
const segmenter = new Intl.Segmenter()

const lettersOf = (text: string) => [...segmenter.segment(text)].map(({ segment }) => segment)

const codeOf = (point: number) => `[U+${point.toString(16).toUpperCase().padStart(4, '0')}]`

/** The stretches of one direction, from left to right. */
const visualRuns = (line: string) => {
  const embedding = bidi.getEmbeddingLevels(line)
  const mirrored = bidi.getMirroredCharactersMap(line, embedding.levels)
  const runs: { level: number; text: string }[] = []
  for (const index of bidi.getReorderedIndices(line, embedding)) {
    const level = embedding.levels[index] ?? 0
    const unit = mirrored.get(index) ?? line.charAt(index)
    const run = runs.at(-1)
    if (run?.level === level) {
      run.text = level % 2 ? unit + run.text : run.text + unit
    } else {
      runs.push({ level, text: unit })
    }
  }
  return runs
}

/** The shaper takes a run's direction from its script, which is wrong for Arabic digits and for bare punctuation. */
const forShaper = (font: Font, { level, text }: { level: number; text: string }) =>
  level === 0 || font.layout(text).direction === (level % 2 ? 'rtl' : 'ltr') ? text : lettersOf(text).reverse().join('')

export interface Box {
  x: number
  width: number
  alignRight?: boolean
}

export interface Style {
  size: number
  color: string
  /** For our own words only: the bold font covers fewer scripts. */
  bold?: boolean
}

/** Adds what PDFKit lacks: text of mixed direction, and a visible code for each character that the font has not got. */
export const createTypesetter = (pdf: PDFKit.PDFDocument) => {
  const codes: string[] = []
  const widthOf = (text: string) => pdf.widthOfString(text)

  const drawable = (font: Font, character: string) => {
    const point = character.codePointAt(0) ?? 0
    if (font.hasGlyphForCodePoint(point) || /\p{Default_Ignorable_Code_Point}/u.test(character)) {
      return character
    }
    codes.push(codeOf(point))
    return codeOf(point)
  }

  /** Breaks at spaces, and inside a word only if it is wider than the box. */
  const wrap = (font: Font, text: string, width: number) => {
    const spell = (part: string) => [...part].map((character) => drawable(font, character))
    const pieces = text
      .normalize()
      .split(/\s+/)
      .flatMap((word) => {
        const whole = spell(` ${word}`)
        return widthOf(whole.join('')) <= width ? [whole.join('')] : whole
      })
    const lines = ['']
    let used = 0
    for (const piece of pieces) {
      used += widthOf(piece)
      if (used > width) {
        lines.push('')
        used = widthOf(piece)
      }
      lines.push(`${lines.pop()}${piece}`)
    }
    return lines.map((line) => line.trim())
  }

  return {
    /** Those that have been written in place of a character. */
    codes,

    /** Answers the lines of `text`, each with its height and a function that draws it. */
    linesOf(text: string, { x, width, alignRight }: Box, { size, color, bold }: Style) {
      const font = bold ? FONTS.bold : FONTS.regular
      // PDFKit takes an open font, which its published types do not say yet.
      const select = () => pdf.font(font as unknown as Buffer, size)
      select()
      return wrap(font, text, width).map((line) => ({
        height: size * LINE_SPACING,
        drawAt(y: number) {
          select().fillColor(color)
          let left = alignRight ? x + width - widthOf(line) : x
          for (const run of visualRuns(line)) {
            const options = run.level === 0 ? { lineBreak: false } : AS_ONE_RUN
            pdf.text(forShaper(font, run), left, y, options)
            left += widthOf(run.text)
          }
        },
      }))
    },
  }
}
