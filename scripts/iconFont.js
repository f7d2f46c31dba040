import { readdir, readFile, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
// @ts-expect-error -- it ships no types
import subsetFont from 'subset-font'
import { inProject } from './steps.js'

const GLYPHS = inProject(
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json',
)
const FONT_ADDRESS = /\/assets\/[^"']+\/MaterialIcons\.\w+\.ttf/
const GLYPH_TABLE = /\{[^{}]*"zoom-out-map":\d+[^{}]*\}/
const QUOTED_WORD = /["']([\w-]+)["']/g

/**
 * Cuts a web export's icon font and glyph table down to the icons that its scripts name, and inlines the font to save
 * a round trip. An icon's name must therefore be written whole, not built from parts.
 * @param {string} folder
 */
export const inlineIconFont = async (folder) => {
  const files = (await readdir(folder, { recursive: true }))
    .filter((name) => name.endsWith('.js'))
    .map((name) => join(folder, name))
  const scripts = await Promise.all(files.map(async (file) => ({ file, code: await readFile(file, 'utf8') })))
  const app = scripts.find(({ code }) => FONT_ADDRESS.test(code))
  const address = app?.code.match(FONT_ADDRESS)?.[0]
  if (!app || !address || !GLYPH_TABLE.test(app.code)) {
    throw new Error(`No script in ${folder} loads the icon font and lists its glyphs.`)
  }

  /** @type {Record<string, number>} */
  const glyphs = JSON.parse(await readFile(GLYPHS, 'utf8'))
  const quotedWords = scripts.flatMap(({ code }) => [...code.replace(GLYPH_TABLE, '').matchAll(QUOTED_WORD)])
  const words = new Set(quotedWords.map(([, word]) => word))
  const used = Object.fromEntries(Object.entries(glyphs).filter(([name]) => words.has(name)))
  const font = await subsetFont(await readFile(join(folder, address)), String.fromCodePoint(...Object.values(used)), {
    targetFormat: 'woff2',
  })

  await writeFile(
    app.file,
    app.code
      .replace(GLYPH_TABLE, JSON.stringify(used))
      .replace(address, `data:font/woff2;base64,${font.toString('base64')}`),
  )
  await rm(join(folder, address))
}
