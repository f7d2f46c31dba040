import js from '@eslint/js'
import stylistic from '@stylistic/eslint-plugin'
import { defineConfig, globalIgnores } from 'eslint/config'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import typescript from 'typescript-eslint'

const TESTS = ['**/__tests__/**', 'e2e/**']

// Imports point down these lists, never up. Folders in one row may import each other.
const BACKEND_LAYERS = [['setup'], ['routes'], ['middlewares'], ['jobs'], ['controllers'], ['services'], ['payment', 'gateways'], ['models'], ['lang', 'config', 'utils']]
const MOBILE_LAYERS = [['navigation'], ['screens'], ['context'], ['queries'], ['hooks'], ['components'], ['services'], ['device'], ['lang', 'config', 'utils']]

const importsPointDown = (root, prefix, layers) => layers.map((row, index) => ({
  files: row.map((folder) => `${root}/${folder}/**`),
  rules: {
    'no-restricted-imports': ['error', {
      patterns: [{
        regex: `^${prefix}(${['demo', ...layers.slice(0, index).flat()].join('|')})(/|$)`,
        message: 'Imports point down the layers of docs/architecture.md, never up.',
      }],
    }],
  },
}))

const SYSTEM_TIME = 'Business time comes from the clock that is passed in.'

export default defineConfig(
  globalIgnores(['**/dist', '**/.data', '**/.expo', '**/test-results', 'mobile/android', 'mobile/ios']),
  js.configs.recommended,
  typescript.configs.strict,
  stylistic.configs.customize({ braceStyle: '1tbs', arrowParens: true, quoteProps: 'as-needed' }),
  {
    languageOptions: { globals: globals.node },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@stylistic/quotes': ['error', 'single', { avoidEscape: true }],
      '@stylistic/jsx-one-expression-per-line': 'off',
      '@stylistic/multiline-ternary': 'off',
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
      'no-restricted-syntax': ['error',
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: SYSTEM_TIME },
        { selector: "MemberExpression[object.name='Date'][property.name='now']", message: SYSTEM_TIME },
        { selector: "CallExpression[callee.name='moment'][arguments.length=0]", message: SYSTEM_TIME },
        { selector: "MemberExpression[property.name='defaultNow']", message: SYSTEM_TIME },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: ['mobile/config/theme.ts', ...TESTS],
    rules: {
      'no-restricted-syntax': ['error', { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours live in config/theme.ts.' }],
    },
  },
  importsPointDown('backend/src', '(\\.\\./)+', BACKEND_LAYERS),
  importsPointDown('mobile', '@/', MOBILE_LAYERS),
)
