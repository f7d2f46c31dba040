import Handlebars from 'handlebars'
import { PAGE_NAMES } from '../../config/settings'
import { t } from '../../lang/i18n'
import type { Context } from '../dependencies'

const layout = Handlebars.compile(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<link rel="icon" href="data:,">
<title>{{title}} · {{operator.name}}</title>
<style>
  :root { --page: #f5f5f5; --card: #fff; --line: #d9d8d9; --text: #212121; --soft: #676767; --link: #b84a08;
    --error: #b3211e; --error-fill: #fbdfde }
  @media (prefers-color-scheme: dark) {
    :root { --page: #121212; --card: #1e1e1e; --line: #3d3d3d; --text: #f0f0f0; --soft: #b3b3b3; --link: #ffa56b;
      --error: #ffb4ab; --error-fill: #4a1f1d }
  }
  * { box-sizing: border-box }
  body { margin: 0; font: 1rem/1.55 system-ui, sans-serif; color: var(--text); background: var(--page);
    overflow-wrap: break-word }
  header { padding: 13px 20px; font-size: 1.125rem; font-weight: 700; text-align: center; color: #fff;
    background: #b84a08 }
  main, footer { max-width: 720px; margin: 15px auto; padding: 5px 20px 15px }
  main { width: calc(100% - 20px); background: var(--card); border: 1px solid var(--line); border-radius: 5px }
  h1 { font-size: 1.7rem; line-height: 1.2 }
  h2 { margin: 30px 0 10px; font-size: 1.25rem; line-height: 1.3 }
  ul { padding-left: 20px }
  li { margin: 8px 0 }
  a { color: var(--link) }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 10px 10px 10px 0; text-align: left; vertical-align: top; border-top: 1px solid var(--line) }
  footer, .soft { font-size: 0.875rem; color: var(--soft) }
  nav a { display: inline-block; margin-right: 20px; line-height: 44px }
  label { display: block; margin: 15px 0; font-weight: 600 }
  input, .button { display: block; width: 100%; min-height: 55px; padding: 0 15px; font: inherit; border-radius: 10px }
  input { margin-top: 5px; font-weight: 400; color: inherit; background: none; border: 1px solid var(--soft) }
  .button { font-weight: 600; line-height: 55px; text-align: center; text-decoration: none; color: #fff;
    background: #b84a08; border: 0; cursor: pointer }
  button.button { background: #b3211e }
  [role=alert] { padding: 15px; color: var(--error); background: var(--error-fill); border-radius: 5px }
</style>
</head>
<body>
<header>{{operator.name}}</header>
<main>
  <h1>{{title}}</h1>
  {{#if problem}}<p role="alert">{{problem}}</p>{{/if}}
  {{#if note}}<p class="soft">{{note}}</p>{{/if}}
  {{#if message}}<p>{{message}}</p>{{/if}}
  {{#if call}}<a class="button" href="tel:{{operator.supportPhone}}">{{call}}</a>{{/if}}
  {{{html}}}
  {{#with deletionForm}}
  <form method="post" action="delete-account">
    <label>{{emailLabel}}<input name="email" type="email" autocomplete="username" value="{{email}}" required></label>
    <label>{{passwordLabel}}<input name="password" type="password" autocomplete="current-password" required></label>
    <button class="button">{{submitLabel}}</button>
  </form>
  {{/with}}
  {{#if versions}}
  <h2>{{versionsHeading}}</h2>
  <ul>{{#each versions}}<li><a href="?version={{version}}">{{label}}</a></li>{{/each}}</ul>
  {{/if}}
</main>
<footer>
  <nav>{{#each links}}<a href="{{page}}">{{label}}</a>{{/each}}</nav>
  <p>{{operator.name}}, {{operator.address}}</p>
</footer>
</body>
</html>`)

/** Every field is shown as plain text, but for `html`. */
interface PageContent {
  title: string
  problem?: string
  note?: string
  message?: string
  /** The label of a button that calls support. */
  call?: string
  html?: string
  deletionForm?: Record<'email' | 'emailLabel' | 'passwordLabel' | 'submitLabel', string>
  versions?: { version: string; label: string }[]
}

export const renderPage = ({ settings }: Context, content: PageContent) =>
  layout({
    ...content,
    operator: settings.operator,
    versionsHeading: t('pages.otherVersions'),
    links: PAGE_NAMES.map((page) => ({ page, label: t(`pages.titles.${page}`) })),
  })
