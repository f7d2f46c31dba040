import { readdir, readFile, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
// @ts-expect-error -- it ships no types
import subsetFont from 'subset-font'
import { inProject } from './steps.js'

const GLYPHS = inProject('node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json')
const FONT_ADDRESS = /\/assets\/[^"']+\/MaterialIcons\.\w+\.ttf/
// A word in quotes, unless it is a key of the script's own table of all glyphs.
const QUOTED_WORD = /["']([\w-]+)["'](?!:\d)/g

/**
 * Cuts the icon font of a web export down to the icons that its script names, and puts it in that script. This saves
 * a fifth of the first load, and a round trip. An icon's name must therefore be written whole, not put together.
 * @param {string} folder
 */
export const inlineIconFont = async (folder) => {
  const files = (await readdir(folder, { recursive: true })).filter((name) => name.endsWith('.js')).map((name) => join(folder, name))
  const scripts = await Promise.all(files.map(async (file) => ({ file, code: await readFile(file, 'utf8') })))
  const app = scripts.find(({ code }) => FONT_ADDRESS.test(code))
  const address = app?.code.match(FONT_ADDRESS)?.[0]
  if (!app || !address) {
    throw new Error(`No script in ${folder} loads the icon font.`)
  }

  /** @type {Map<string | undefined, number>} */
  const glyphs = new Map(Object.entries(JSON.parse(await readFile(GLYPHS, 'utf8'))))
  const used = scripts.flatMap(({ code }) => [...code.matchAll(QUOTED_WORD)]).flatMap(([, word]) => glyphs.get(word) ?? [])
  const font = await subsetFont(await readFile(join(folder, address)), String.fromCodePoint(...new Set(used)), { targetFormat: 'woff2' })

  await writeFile(app.file, app.code.replace(address, `data:font/woff2;base64,${font.toString('base64')}`))
  await rm(join(folder, address))
}
