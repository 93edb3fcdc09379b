// The colors are the app's; see LOOK.md.
const BASE_STYLES = `
:root { --navy: #1f3a89; --ink: #0e172b; --strip: #e6ecfd; --rule: #c4d4ff; --accent: #f1c74b; --accent-soft: #fef9e7;
  --page: #fafafd; --border: #e2eaf2; --muted: #5a6272; --field: #858d9c; --green: #0d7a3e; --green-soft: #dcfce7; --red: #c10007; }
* { box-sizing: border-box; margin: 0; min-width: 0; }
html { scroll-padding: 96px 0; }
body { display: flex; flex-direction: column; min-height: 100vh; background: var(--page); color: var(--ink); overflow-wrap: anywhere;
  font: 15px/1.45 -apple-system, "Segoe UI", Roboto, Arial, "PingFang SC", "Microsoft YaHei", sans-serif; font-variant-numeric: tabular-nums; }
main { display: flex; flex: 1; flex-direction: column; }
h1 { font-size: 24px; line-height: 1.2; }
h2 { font-size: 17px; }
ul, ol { padding: 0; list-style: none; }
a { color: var(--navy); }
button, input, select, textarea { font: inherit; color: inherit; }
button { cursor: pointer; }
input, select, textarea { display: block; width: 100%; min-height: 44px; padding: 9px 12px; border: 1px solid var(--field); border-radius: 4px;
  background: #fff; color: var(--ink); font-size: 16px; font-weight: 400; }
textarea { resize: vertical; }
label { font-size: 14px; font-weight: 600; }
[aria-invalid=true] { border: 2px solid var(--red); }
:focus-visible { outline: 3px solid var(--focus, var(--navy)); outline-offset: 2px; }
.band, .basket-bar, footer { --focus: var(--accent); }
.container { width: 100%; max-width: 1184px; margin: 0 auto; padding: 0 16px; }
.content { flex: 1; padding-block: 20px 48px; }
.multiline { white-space: pre-line; }
.visually-hidden, .wide-only { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }
.icon { flex: none; width: 20px; height: 20px; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.hint { color: var(--muted); font-size: 13px; font-weight: 400; }
.error { flex-basis: 100%; color: var(--red); font-size: 13px; font-weight: 600; }
.button { display: inline-flex; flex: none; align-items: center; justify-content: center; gap: 8px; min-width: 44px; min-height: 44px; padding: 0 18px;
  border: 1px solid transparent; border-radius: 4px; background: var(--navy); color: #fff; font-weight: 600; text-decoration: none; }
.button:hover { filter: brightness(.94); }
.button:active, .stepper button:active { opacity: .7; }
.button.outline { border-color: var(--navy); background: #fff; color: var(--navy); }
.button.plain { padding: 0 8px; background: #fff; color: var(--navy); }
.button.accent { background: var(--accent); color: var(--ink); }
.button.commit { width: 100%; min-height: 48px; margin: 20px 0 8px; background: var(--green); }
.panel { padding: 16px; border: 1px solid var(--border); border-radius: 8px; background: #fff; }
.panel h2 { margin-bottom: 12px; color: var(--navy); }
.notice { margin-bottom: 16px; padding: 12px 16px; border: 1px solid var(--accent); border-radius: 8px; background: var(--accent-soft); font-weight: 600; }
.message { display: grid; justify-items: center; gap: 12px; max-width: 520px; margin: auto; padding: 56px 16px; text-align: center; }
.message .icon { width: 72px; height: 72px; padding: 18px; border-radius: 50%; background: var(--strip); color: var(--navy); }
.message.success .icon { background: var(--green-soft); color: var(--green); }
.words { display: flex; flex-wrap: wrap; justify-content: center; gap: 8px; }
.words span { width: 100%; }
.message p { margin-bottom: 8px; color: var(--muted); }
`;

const FRAME_STYLES = `
header { border-top: 4px solid var(--accent); border-bottom: 1px solid var(--border); background: #fff; }
header .container { display: flex; align-items: center; gap: 8px; min-height: 64px; padding-block: 8px; }
header .outline { padding: 0 11px; }
.brand { display: flex; align-items: center; gap: 10px; min-height: 44px; margin-right: auto; font-size: 17px; font-weight: 700; line-height: 1.15; text-decoration: none; }
.brand img { flex: none; max-width: 88px; height: 40px; object-fit: contain; }
.brand .icon { width: 36px; height: 36px; padding: 6px; border-radius: 8px; background: var(--navy); color: var(--accent); }
.badge { min-width: 22px; padding: 0 6px; border-radius: 11px; background: var(--accent); color: var(--ink); font-size: 13px; line-height: 22px; text-align: center; }
.band { padding: 12px 0; background: var(--navy); color: #fff; }
.search { display: flex; max-width: 640px; }
.search input { min-height: 48px; padding: 0 14px; border: 0; border-radius: 4px 0 0 4px; appearance: none; }
.search .button { border-radius: 0 4px 4px 0; }
.hero { padding: 28px 0 20px; }
.hero .container { display: grid; align-items: center; gap: 8px 72px; }
.hero h1 { font-size: clamp(26px, 4vw, 40px); letter-spacing: -.02em; text-wrap: balance; }
.hero p { max-width: 640px; margin: 12px 0 20px; color: var(--strip); }
.hero a { display: inline-block; margin-top: 4px; padding: 11px 0; color: #fff; font-weight: 600; text-underline-offset: 4px; }
.steps { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8px; padding-top: 16px; border-top: 1px solid #ffffff38; counter-reset: step; font-size: 13px; line-height: 1.25; }
.steps li { display: grid; grid-template-columns: auto 1fr; align-items: center; gap: 0 8px; counter-increment: step; }
.steps li::before { content: counter(step); display: grid; grid-row: span 2; place-items: center; width: 2em; height: 2em;
  border: 1.5px solid var(--accent); border-radius: 50%; color: var(--accent); font-weight: 700; }
.steps strong { grid-row: span 2; }
.steps span { display: none; color: var(--rule); font-size: 14px; }
.basket-bar { position: sticky; bottom: 0; padding: 10px 0; background: var(--navy); color: #fff; }
.basket-bar .container { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
.basket-bar small { display: block; color: var(--rule); font-size: 13px; }
footer { padding: 32px 0; background: var(--ink); color: var(--rule); font-size: 14px; }
footer .container { display: grid; grid-template-columns: repeat(auto-fit, minmax(220px, 1fr)); gap: 24px; }
footer h2 { color: #fff; font-size: 15px; }
footer p { padding-top: 12px; }
footer a { display: flex; align-items: center; width: fit-content; min-height: 44px; color: inherit; text-decoration: none; }
footer a:hover, .card a:hover .name { text-decoration: underline; }
`;

const CATALOG_STYLES = `
.heading-row { display: flex; flex-wrap: wrap; align-items: baseline; gap: 0 12px; margin-bottom: 16px; }
.heading-row :is(h1, h2) { font-size: 22px; }
.heading-row p { color: var(--muted); }
.heading-row a { margin-left: auto; padding: 11px 0; font-weight: 600; }
.cards { display: grid; grid-template-columns: repeat(auto-fill, minmax(156px, 1fr)); gap: 10px; }
.card { --inset: 10px; display: flex; flex-direction: column; gap: 8px; padding: var(--inset); overflow: hidden; border: 1px solid var(--border); border-radius: 8px; background: #fff; }
.card:hover { border-color: var(--rule); }
.card a { display: grid; text-decoration: none; }
.card .cover { width: calc(100% + 2 * var(--inset)); margin: calc(-1 * var(--inset)); margin-bottom: var(--inset); }
.cover { aspect-ratio: 4 / 3; background: var(--page); object-fit: contain; }
.no-photo { display: grid; place-content: center; justify-items: center; gap: 6px; padding: 8px; overflow: hidden; background: var(--strip); color: var(--navy); font-weight: 700; letter-spacing: .06em; text-align: center; }
.no-photo .icon { width: 40px; height: 40px; stroke-width: 1.2; }
.sku { display: block; color: var(--navy); font-size: 13px; font-weight: 700; letter-spacing: .03em; }
.name { color: var(--ink); font-weight: 600; line-height: 1.3; text-decoration: none; }
.card-facts { flex: 1; font-size: 13px; }
.card-facts div { display: grid; grid-template-columns: 36px 1fr; padding: 1px 0; }
dt { color: var(--muted); }
.price { color: var(--muted); font-size: 13px; line-height: 26px; }
.price strong { color: var(--ink); font-size: 17px; }
.price.on-request { color: var(--ink); font-size: 15px; font-weight: 600; }
.add .button { width: 100%; padding: 0 8px; }
.stepper { display: grid; grid-template-columns: 44px 1fr 44px; align-items: center; border-radius: 4px; background: var(--strip); font-weight: 700; text-align: center; }
.stepper button { height: 44px; border: 0; border-radius: 4px; background: var(--navy); color: #fff; font-size: 20px; }
.pager { display: flex; justify-content: center; gap: 12px; margin-top: 28px; }
.pager .button { min-width: 128px; }
`;

const PRODUCT_STYLES = `
.back { display: inline-block; margin: -12px 0 4px; padding: 11px 0; font-weight: 600; text-decoration: none; }
.back::before { content: ""; display: inline-block; width: 8px; height: 8px; margin: 0 6px 1px 2px; border: solid; border-width: 0 0 2px 2px; transform: rotate(45deg); }
.product, .specifications, .inquiry, .stack { display: grid; gap: 16px; }
.slides { display: flex; overflow-x: auto; scroll-snap-type: x mandatory; border: 1px solid var(--border); border-radius: 8px; background: #fff; }
.slides img { flex: none; width: 100%; aspect-ratio: 4 / 3; object-fit: contain; scroll-snap-align: start; scroll-margin-top: 100vh; }
.thumbnails { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 8px; }
.thumbnails img { display: block; width: 72px; height: 54px; border: 1px solid var(--rule); border-radius: 4px; object-fit: cover; }
.offer h1 { margin: 4px 0 16px; }
.offer .price { margin-bottom: 4px; font-size: 15px; }
.offer .price strong { font-size: 28px; }
.offer .on-request { font-size: 20px; }
.offer .facts { margin: 16px 0; }
.facts div { display: flex; justify-content: space-between; gap: 16px; padding: 9px 0; border-top: 1px solid var(--strip); }
.facts dd { font-weight: 600; text-align: right; }
.quantity-form { display: grid; grid-template-columns: 2fr 3fr; align-items: end; gap: 12px; }
.quantity-form .button { padding: 0 8px; }
.added { display: flex; align-items: center; gap: 6px; margin-top: 12px; color: var(--green); font-weight: 600; }
.tags { display: flex; flex-wrap: wrap; gap: 6px; }
.tags li { padding: 5px 10px; border-radius: 4px; background: var(--strip); font-weight: 500; }
`;

const INQUIRY_STYLES = `
.field { display: grid; gap: 4px; }
.field + .field { margin-top: 14px; }
.line { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 12px; padding: 12px 0; border-top: 1px solid var(--strip); }
.line .cover { width: 88px; border-radius: 4px; }
.line .cover span { display: none; }
.line .price strong { font-size: 15px; }
.line-text { flex: 1 1 150px; }
.line-controls { display: flex; gap: 8px; margin-left: auto; }
.line-controls input { width: 120px; text-align: right; }
.line .error { text-align: right; }
.panel-actions { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 8px; margin-top: 12px; }
.panel-actions .outline { padding: 0 12px; }
`;

const WIDE_SCREEN_STYLES = `
@media (min-width: 760px) {
  .wide-only { position: static; width: auto; height: auto; clip-path: none; }
  .content { padding-block: 32px 64px; }
  .brand { font-size: 20px; }
  .hero { padding: 52px 0 40px; }
  .hero .container { grid-template-columns: 2fr 1.1fr; }
  .hero p { font-size: 17px; }
  .steps { grid-template-columns: 1fr; gap: 24px; padding: 8px 0 8px 36px; border-top: 0; border-left: 1px solid #ffffff38; font-size: 16px; line-height: 1.4; }
  .steps li { column-gap: 14px; }
  .steps strong { grid-row: auto; }
  .steps span { display: block; }
  .cards { grid-template-columns: repeat(auto-fill, minmax(230px, 1fr)); gap: 16px; }
  .card { --inset: 16px; }
  .card .name { font-size: 16px; }
  .card-facts div { grid-template-columns: 44px 1fr; }
  .panel { padding: 24px; }
  .product { grid-template-columns: 1fr 1fr; align-items: start; }
  .with-photos { align-items: stretch; }
  .with-photos .specifications { grid-column: span 2; grid-template-columns: repeat(auto-fit, minmax(220px, 1fr)); }
  .offer h1 { font-size: 30px; }
  .inquiry { grid-template-columns: 3fr 2fr; align-items: start; }
}
`;

export const STYLE_SHEET = [
  BASE_STYLES,
  FRAME_STYLES,
  CATALOG_STYLES,
  PRODUCT_STYLES,
  INQUIRY_STYLES,
  WIDE_SCREEN_STYLES,
].join('');
