import { createHash } from 'node:crypto'
import { readdir, readFile, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

const SCRIPTS = '_expo/static/js/web'

/**
 * Expo puts what the renters' screens and the office share into a script that Welcome must wait for. The office only
 * ever loads after those screens, so this moves it into theirs. Each changed script is named afresh for its content,
 * as browsers keep them for a year.
 * @param {string} folder
 */
export const deferSharedScript = async (folder) => {
  const scripts = join(folder, SCRIPTS)
  const page = join(folder, 'index.html')
  const html = await readFile(page, 'utf8')
  // A library's script can be called `index` too. The entry is the one that the page names.
  const names = (await readdir(scripts)).filter((name) => !name.startsWith('index-') || html.includes(name))

  /** @param {string} stem */
  const take = async (stem) => {
    const name = names.find((file) => file.startsWith(`${stem}-`))
    if (!name) {
      throw new Error(`The web export has no script called ${stem}, only ${names.join(', ')}.`)
    }
    const code = await readFile(join(scripts, name), 'utf8')
    await rm(join(scripts, name))
    return { name, code }
  }

  /** @type {(stem: string, code: string) => Promise<string>} */
  const put = async (stem, code) => {
    const name = `${stem}-${createHash('sha256').update(code).digest('hex').slice(0, 32)}.js`
    await writeFile(join(scripts, name), code)
    return name
  }

  const [shared, screens, entry] = await Promise.all([take('__common'), take('lazyScreens'), take('index')])
  const screensName = await put('lazyScreens', `${shared.code}\n${screens.code}`)
  const entryName = await put('index', entry.code.replaceAll(screens.name, screensName))

  const sharedTag = new RegExp(`<script[^>]*${shared.name}[^>]*></script>`)
  await writeFile(page, html.replace(sharedTag, '').replace(entry.name, entryName))
}
