import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { SetupError } from '../config/environment'
import { PAGE_NAMES, type PageName, type Settings } from '../config/settings'
import { DEFAULT_PAGE_TEXTS } from '../lang/pageTexts'
import { describeError } from '../utils/log'

const fileOf = (page: PageName) => `${page}.md`

const FILE_NAMES = PAGE_NAMES.map(fileOf).join(', ')

const listFolder = (folder: string) => {
  try {
    return readdirSync(folder).filter((name) => !name.startsWith('.'))
  } catch (error) {
    throw new SetupError(`PAGES_DIR cannot be read. ${describeError(error).error}`)
  }
}

/** Drops a byte order mark, and the line endings of Windows, so that neither makes a new version. */
const readText = (folder: string, name: string) => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(join(folder, name))).replace(/\r\n?/g, '\n')
  } catch {
    throw new SetupError(`${name} in PAGES_DIR cannot be read. Save it as a text file in UTF-8.`)
  }
}

/** A file with another name is refused, as renters would otherwise accept the default text with nobody knowing. */
export const readPageTexts = (folder: string) => {
  const texts: Settings['pageTexts'] = {}
  for (const name of listFolder(folder)) {
    const page = PAGE_NAMES.find((each) => fileOf(each) === name.toLowerCase())
    if (!page) {
      throw new SetupError(`PAGES_DIR holds ${name}. It may hold only: ${FILE_NAMES}`)
    }
    const text = readText(folder, name)
    if (text.trim() === '' || text.includes('\0')) {
      throw new SetupError(`${name} in PAGES_DIR is empty, or is not a text file in UTF-8.`)
    }
    texts[page] = text
  }
  return texts
}

/** Leaves any file that is there already as it is. */
export const writeDefaultPages = (folder: string) => {
  mkdirSync(folder, { recursive: true })
  const present = listFolder(folder).map((name) => name.toLowerCase())
  for (const page of PAGE_NAMES.filter((each) => !present.includes(fileOf(each)))) {
    writeFileSync(join(folder, fileOf(page)), DEFAULT_PAGE_TEXTS[page])
  }
  return `${folder} has ${FILE_NAMES}. Edit them, and set PAGES_DIR to that folder.`
}
