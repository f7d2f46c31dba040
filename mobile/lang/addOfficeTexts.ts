import { office } from './en/office'
import { t } from './i18n'

t.addTexts({ office })
