import { createTranslator } from '@rental/i18n'
import { en } from './en'

export const t = createTranslator(en)
