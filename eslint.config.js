import js from '@eslint/js'
import stylistic from '@stylistic/eslint-plugin'
import { defineConfig, globalIgnores } from 'eslint/config'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import typescript from 'typescript-eslint'

const TESTS = ['**/__tests__/**', 'e2e/**']

// Imports point down these lists, never up. Folders in one row may import each other.
const BACKEND_LAYERS = [
  ['setup'],
  ['routes'],
  ['middlewares'],
  ['jobs'],
  ['controllers'],
  ['services'],
  ['queries'],
  ['payment', 'gateways'],
  ['models'],
  ['db'],
  ['lang', 'config', 'utils'],
]
const MOBILE_LAYERS = [
  ['navigation'],
  ['screens'],
  ['context'],
  ['queries'],
  ['hooks'],
  ['components'],
  ['services'],
  ['device'],
  ['lang', 'config', 'utils'],
]

const NO_REACT = {
  regex: '^react$|^@tanstack/react-query$',
  importNamePattern: '^use|^default$',
  message: 'Services know nothing of React.',
}
const NO_FETCHING = {
  allowTypeImports: true,
  regex: '^axios|^@tanstack/react-query$|/services/api$',
  importNamePattern: '^(call|default|use.*Quer(y|ies))$',
  message: 'Server state lives in queries/.',
}
const NO_SERVICES = { regex: '/services/(?!api$|apiError$)', message: 'A component takes props and gives events.' }
const NO_HARDWARE = {
  regex:
    '^(expo-(camera|location|notifications|haptics|secure-store|file-system|sharing|image-manipulator)|react-native-(maps|webview)|@react-native-firebase)',
  message: 'A native module stays behind a file in device/.',
}
const NO_HTTP = {
  regex: '^express$',
  message: 'A use case takes values and gives a reply. Requests belong to routes/ and middlewares/.',
}

const NO_SQL = { allowTypeImports: true, regex: '^drizzle-orm|/models/', message: 'SQL lives in queries/.' }

const alsoBarredOnThePhone = (folder) => [
  folder !== 'device' && NO_HARDWARE,
  folder === 'services' && NO_REACT,
  folder === 'components' && NO_SERVICES,
  ['screens', 'hooks', 'components'].includes(folder) && NO_FETCHING,
]
const alsoBarredOnTheServer = (folder) => [
  ['jobs', 'controllers', 'services', 'queries', 'models'].includes(folder) && NO_HTTP,
  ['routes', 'middlewares', 'jobs', 'controllers', 'services'].includes(folder) && NO_SQL,
]

const barImports = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: patterns.filter(Boolean) }] },
})

const importsPointDown = (root, layers, alsoBarred) =>
  layers.flatMap((row, index) =>
    row.map((folder) =>
      barImports(
        [`${root}/${folder}/**`],
        [
          {
            regex: `^(@/|(\\.\\./)+)(${['demo', ...layers.slice(0, index).flat()].join('|')})(/|$)`,
            message: 'Imports point down the layers of docs/architecture.md, never up.',
          },
          ...alsoBarred(folder),
        ],
      ),
    ),
  )

const WORDS =
  ':matches(Literal[value=/[a-z]{2}/i][raw=/^[\'"]/], TemplateLiteral:has(> TemplateElement[value.raw=/[a-z]{2}/i]))'
const SHOWN =
  '/^(aria-label|accessibility(Label|Hint)|label|.*Label|title|heading|lead|intro|message|detail|hint|error|placeholder|disabledReason|why)$/'
const PLACES_FOR_WORDS = [
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer',
  `JSXAttribute[name.name=${SHOWN}] > JSXExpressionContainer`,
]
const LITERAL_TEXT = [
  'JSXText[value=/[a-z]/i]',
  `JSXAttribute[name.name=${SHOWN}] > ${WORDS}`,
  `Property[key.name=/^(title|message)$/] > ${WORDS}.value`,
  `CallExpression[callee.name='toast'] > ${WORDS}:first-child`,
  ...PLACES_FOR_WORDS.flatMap((place) => [
    `${place} > ${WORDS}`,
    `${place} > :matches(ConditionalExpression, LogicalExpression) > ${WORDS}`,
  ]),
].map((selector) => ({ selector, message: 'Text lives in lang/, and is read with t().' }))

const LATE_IMPORT = {
  selector: "ImportExpression[source.value!='./lazyScreens'][source.value!='./officeScript']",
  message: 'A further script could be missing at the car, with no signal to fetch it.',
}

const SYSTEM_TIME = 'Business time comes from the clock that is passed in.'

export default defineConfig(
  globalIgnores(['**/dist', '**/.data', '**/.expo', '**/test-results', 'mobile/android', 'mobile/ios']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { '@stylistic': stylistic },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      // Prettier wraps code. This catches the comments and SQL that it leaves alone.
      '@stylistic/max-len': ['error', { code: 120, ignoreStrings: true, ignoreRegExpLiterals: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['mobile/**'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['mobile/**/*.js', ...TESTS], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: ['backend/src/**', 'packages/*/src/**'],
    ignores: ['backend/src/gateways/clock.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: SYSTEM_TIME },
        { selector: "MemberExpression[object.name='Date'][property.name='now']", message: SYSTEM_TIME },
        { selector: "CallExpression[callee.name='moment'][arguments.length=0]", message: SYSTEM_TIME },
        { selector: "MemberExpression[property.name='defaultNow']", message: SYSTEM_TIME },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: ['mobile/config/theme.ts', 'mobile/lang/**', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours live in config/theme.ts.' },
        LATE_IMPORT,
        ...LITERAL_TEXT,
      ],
    },
  },
  barImports(
    ['packages/rules/src/**'],
    [
      {
        regex: '^(?!\\./|moment$|@noble/hashes/)',
        message: 'The rules are pure: they import only each other, moment and a hash.',
      },
    ],
  ),
  barImports(
    ['packages/{contract,i18n}/src/**'],
    [
      {
        regex: '^node:|/(backend|mobile)/',
        message: 'A package runs on both the phone and the server, and imports neither.',
      },
    ],
  ),
  barImports(['backend/src/*.ts'], [{ regex: '/demo(/|$)', message: 'Nothing in src/ imports the demo.' }]),
  importsPointDown('backend/src', BACKEND_LAYERS, alsoBarredOnTheServer),
  importsPointDown('mobile', MOBILE_LAYERS, alsoBarredOnThePhone),
)
