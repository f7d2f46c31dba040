import { readFileSync } from 'node:fs'
import { SETTING_NAMES, SetupError } from './environment'

// Node's own reader, like dotenv, cuts a password at its "#" and passes over a line that it cannot read.

const ASSIGNMENT = /^(?:export\s+)?([a-z_]\w*)\s*=(.*)$/is
const INVISIBLE_AT_ENDS = /^[\s\p{Cf}]+|[\s\p{Cf}]+$/gu
const CLOSING_QUOTES: Record<string, string> = { '"': '"', "'": "'", '`': '`', '“': '”', '‘': '’' }
/** Compose reads it from the same file. */
const OTHER_NAMES = ['POSTGRES_PASSWORD']

const trim = (text: string) => text.replace(INVISIBLE_AT_ENDS, '')

type Reading = { value: string; moreLines?: number } | { problem: string }

/** "Lot # 12" and "pa #ss" could each be a value or end in a comment, so neither is guessed. */
const readUnquoted = (text: string): Reading => {
  const commentAt = text.search(/\s#/)
  if (commentAt < 0) {
    return { value: trim(text) }
  }
  return /^\s#+(\s+[^\s\d]|$)/.test(text.slice(commentAt))
    ? { value: trim(text.slice(0, commentAt)) }
    : { problem: 'has a # that may or may not begin a comment. Put the value in quotes' }
}

/** A quoted value may run over several lines, but never over another setting. */
const readQuoted = (text: string, quote: string, following: string[]): Reading => {
  const nextSetting = following.findIndex((line) => ASSIGNMENT.test(line))
  const rest = [text, ...(nextSetting < 0 ? following : following.slice(0, nextSetting))].join('\n')
  const end = rest.search(new RegExp(`${quote}([ \\t]+#.*|#[^${quote}\\n]*)?$`, 'm'))
  if (end < 0) {
    return { problem: 'opens a quote that does not close at the end of its value' }
  }
  const value = rest.slice(0, end)
  return {
    value: quote === '"' ? value.replaceAll('\\n', '\n').replaceAll('\\"', '"') : value,
    moreLines: value.split('\n').length - 1,
  }
}

/** Neither a problem nor a warning quotes a value. */
export const parseSettings = (text: string) => {
  const lines = text.split(/\r\n|\r|\n/).map(trim)
  const settings = new Map<string, string>()
  const problems: string[] = []
  const warnings: string[] = []
  let readUpTo = 0

  for (const [index, line] of lines.entries()) {
    if (index < readUpTo || line === '' || line.startsWith('#')) {
      continue
    }
    const [, typedName, typedValue = ''] = ASSIGNMENT.exec(line) ?? []
    if (!typedName) {
      problems.push(`line ${index + 1} is neither NAME=value nor a comment, which starts with #`)
      continue
    }
    const known = [...SETTING_NAMES, ...OTHER_NAMES].find((name) => name === typedName.toUpperCase())
    const name = known ?? typedName
    const where = `line ${index + 1}: ${name}`
    const value = trim(typedValue)
    const quote = CLOSING_QUOTES[value.charAt(0)]
    const reading = quote ? readQuoted(value.slice(1), quote, lines.slice(index + 1)) : readUnquoted(typedValue)
    if ('problem' in reading) {
      problems.push(`${where} ${reading.problem}`)
      continue
    }
    readUpTo = index + 1 + (reading.moreLines ?? 0)
    if (!known) {
      warnings.push(`${where} is not a setting of this server. Is it mistyped?`)
    }
    if (reading.value !== '') {
      if ((settings.get(name) ?? reading.value) !== reading.value) {
        warnings.push(`${where} is set again, and this later value is used`)
      }
      settings.set(name, reading.value)
    }
  }
  return { settings: Object.fromEntries(settings), problems, warnings }
}

const readText = (file: string) => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file))
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException
    const why = code === 'ERR_ENCODING_INVALID_ENCODED_DATA' ? 'Save it as UTF-8.' : message
    throw new SetupError(`The settings file ${file} cannot be read. ${why}`)
  }
}

/** Fills in what `environment` leaves unset or blank, and answers the warnings. */
export const loadSettingsFile = (file: string, environment: NodeJS.ProcessEnv) => {
  const { settings, problems, warnings } = parseSettings(readText(file))
  if (problems.length > 0) {
    throw new SetupError([`The settings file ${file} needs mending:`, ...problems].join('\n  '))
  }
  for (const [name, value] of Object.entries(settings)) {
    if (!environment[name]?.trim()) {
      environment[name] = value
    }
  }
  return warnings.map((warning) => `${file}, ${warning}`)
}
