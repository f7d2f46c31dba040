// Mail programs differ from browsers: layout is by tables, light colours are inline, and the style sheet only adds the
// dark scheme and narrow margins for those that read it. Nothing is fetched, so nothing is blocked or tracked.

const FONT = "font-family:-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif"
const TABLE = 'role="presentation" cellpadding="0" cellspacing="0" border="0"'
const BODY = `${FONT};font-size:16px;line-height:24px;color:#212121;overflow-wrap:anywhere`
const SOFT = `${FONT};font-size:14px;line-height:20px;color:#676767`
const CELL = 'padding:11px 0;border-top:1px solid #d9d8d9;vertical-align:top'

const BADGE = `${FONT};font-size:28px;line-height:56px;font-weight:700;border-radius:28px`

const badge = (tone: string, sign: string, colours: string) => `
  <table ${TABLE} aria-hidden="true" style="margin:0 0 15px"><tr>
    <td class="${tone}" width="56" height="56" align="center" style="${BADGE};${colours}">${sign}</td>
  </tr></table>`

const BAR_TEXT = `${FONT};padding:18px 35px;font-size:18px;line-height:24px;font-weight:700;color:#ffffff`
const BAR_SHAPE = 'background:#b84a08;border-bottom:5px solid #f37022;border-radius:10px 10px 0 0'

const CALLOUT_BOX = 'padding:15px 20px;background:#feeee4;border-radius:10px'
const LARGE_CODE = 'font-size:36px;line-height:44px;font-weight:700;letter-spacing:6px'

const CALLOUT = `
  <table ${TABLE} width="100%" style="margin:5px 0 20px"><tr>
  <td class="wash" style="${CALLOUT_BOX}{{#if large}};text-align:center{{/if}}">
    <div class="brand" style="${SOFT};font-weight:700;color:#9a4200">{{label}}</div>
    <div class="text" style="${BODY};padding-top:5px{{#if large}};${LARGE_CODE}{{/if}}">{{lines text}}</div>
  </td></tr></table>`

const LABEL_WEIGHT = '{{#if strong}}font-weight:700{{else}}font-weight:400;color:#676767{{/if}}'

const ROWS = `
  <table cellpadding="0" cellspacing="0" border="0" width="100%" class="rule"
    style="margin:5px 0 20px;border-bottom:1px solid #d9d8d9">
    {{#each rows}}<tr>
      <th scope="row" align="left" class="rule {{#if strong}}text{{else}}soft{{/if}}"
        style="${BODY};${CELL};min-width:90px;padding-right:15px;${LABEL_WEIGHT}">{{label}}</th>
      <td align="right" class="rule text"
        style="${BODY};${CELL};min-width:110px{{#if strong}};font-weight:700{{/if}}">{{lines value}}</td>
    </tr>{{/each}}
  </table>`

const STEP_DIGIT = `${FONT};width:30px;font-size:15px;line-height:30px;font-weight:700;text-align:center`

const STEPS = `
  <h2 class="text" style="${BODY};margin:25px 0 15px;font-size:20px;line-height:26px">{{words.steps}}</h2>
  <table ${TABLE} width="100%" style="margin:0 0 5px">
    {{#each steps}}<tr>
      <td width="45" style="vertical-align:top;padding:0 0 15px"><div class="wash brand"
        style="${STEP_DIGIT};color:#9a4200;background:#feeee4;border-radius:15px">{{number}}</div></td>
      <td class="text" style="${BODY};vertical-align:top;padding:3px 0 15px">{{text}}</td>
    </tr>{{/each}}
  </table>`

const PHOTOS = `
  <table ${TABLE} width="100%" style="margin:0 0 5px;table-layout:fixed">
    {{#each photoRows}}<tr>{{#each this}}
      <td width="50%" class="soft"
        style="${SOFT};vertical-align:top;padding:{{#if @first}}0 5px 15px 0{{else}}0 0 15px 5px{{/if}}">
        <img src="cid:{{cid}}" alt="{{label}}" width="240"
          style="display:block;width:100%;height:auto;margin:0 0 5px;border-radius:5px">{{label}}
      </td>
    {{/each}}</tr>{{/each}}
  </table>`

const PHONE_LINK = `${FONT};display:inline-block;font-size:22px;line-height:44px;font-weight:700`

export const HTML_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="supported-color-schemes" content="light dark">
<meta name="format-detection" content="telephone=no,date=no,address=no,email=no">
<title>{{subject}}</title>
<style>
  @media (max-width: 480px) {
    .frame { padding: 0 0 20px !important; }
    .inset { padding-left: 20px !important; padding-right: 20px !important; }
    .bar, .help { border-radius: 0 !important; }
  }
  @media (prefers-color-scheme: dark) {
    .page { background: #121212 !important; }
    .card { background: #1e1e1e !important; }
    .text { color: #f0f0f0 !important; }
    .soft { color: #b3b3b3 !important; }
    .rule { border-color: #3d3d3d !important; }
    .wash { background: #38251a !important; }
    .brand { color: #ffa56b !important; }
    .good { background: #1a3a28 !important; color: #86dcab !important; }
    .warning { background: #38251a !important; color: #ffa56b !important; }
  }
</style>
</head>
<body class="page" style="margin:0;padding:0;background:#f5f5f5;-webkit-text-size-adjust:100%">
<div style="display:none;max-height:0;overflow:hidden;mso-hide:all">{{preview}}</div>
<table ${TABLE} width="100%" class="page" style="background:#f5f5f5"><tr>
<td class="frame" align="center" style="padding:30px 15px">
<!--[if mso]><table ${TABLE} width="560"><tr><td><![endif]-->
<table ${TABLE} width="100%" style="max-width:560px;text-align:left">
<tr><td class="bar inset" style="${BAR_TEXT};${BAR_SHAPE}">{{operator.name}}</td></tr>
<tr><td class="card inset" style="padding:30px 35px 15px;background:#ffffff">
  {{#if good}}${badge('good', '&#10003;', 'color:#1b6b3f;background:#cdecda')}{{/if}}
  {{#if warning}}${badge('warning', '!', 'color:#9a4200;background:#fbdcc2')}{{/if}}
  <h1 class="text" style="${BODY};margin:0 0 20px;font-size:27px;line-height:33px">{{heading}}</h1>
  <p class="text" style="${BODY};margin:0 0 10px">{{greeting}}</p>
  {{#each paragraphs}}<p class="text" style="${BODY};margin:0 0 15px">{{lines this}}</p>{{/each}}
  {{#with callout}}${CALLOUT}{{/with}}
  {{#if rows}}${ROWS}{{/if}}
  {{#if steps}}${STEPS}{{/if}}
  {{#if photoRows}}${PHOTOS}{{/if}}
  {{#each afterword}}<p class="soft" style="${SOFT};margin:0 0 15px">{{lines this}}</p>{{/each}}
</td></tr>
<tr><td class="help inset wash" style="padding:20px 35px 10px;background:#feeee4;border-radius:0 0 10px 10px">
  <div class="text" style="${BODY}">{{words.support}}</div>
  <a class="brand" href="tel:{{operator.supportPhone}}"
    style="${PHONE_LINK};color:#9a4200;text-decoration:underline">{{supportPhone}}</a>
</td></tr>
<tr><td class="inset soft"
  style="${SOFT};padding:20px 35px 0;font-size:13px">{{words.why}}<br>{{operator.address}}</td></tr>
</table>
<!--[if mso]></td></tr></table><![endif]-->
</td></tr></table>
</body>
</html>
`

export const TEXT_TEMPLATE = `{{heading}}

{{greeting}}

{{#each paragraphs}}
{{this}}

{{/each}}
{{#with callout}}
{{label}}: {{text}}

{{/with}}
{{#each rows}}
{{label}}: {{value}}
{{#if @last}}

{{/if}}
{{/each}}
{{#if steps}}
{{words.steps}}
{{#each steps}}
{{number}}. {{text}}
{{/each}}

{{/if}}
{{#each afterword}}
{{this}}

{{/each}}
{{words.support}}
{{supportPhone}}

{{words.why}}
{{operator.address}}
`
