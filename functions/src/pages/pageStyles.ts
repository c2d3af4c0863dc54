import { darkTheme, lightTheme, radii, sizes, spacing, typography, type Theme } from '@/constants/theme';

function declareColors({ colors }: Theme): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');
}

function declareFont(variant: keyof typeof typography): string {
  const { fontWeight, fontSize, lineHeight } = typography[variant];
  return `font:${fontWeight} ${fontSize / 16}rem/${lineHeight / 16}rem system-ui,sans-serif`;
}

/** Styles plain elements, and the classes card, muted, small, brand, badge, error, button and urgent. */
export const PAGE_STYLES = `
:root{color-scheme:light dark;${declareColors(lightTheme)}}
@media(prefers-color-scheme:dark){:root{${declareColors(darkTheme)}}}
*{box-sizing:border-box;margin:0}
body{max-width:${sizes.contentMaxWidth}px;margin:auto;padding:${spacing.lg}px;background:var(--canvas);color:var(--text);overflow-wrap:anywhere;${declareFont('body')}}
body,main{display:grid;gap:${spacing.lg}px}
h1{${declareFont('title')}}
h2{${declareFont('bodyStrong')}}
label{${declareFont('label')}}
a{color:var(--accent)}
.brand{color:var(--accent);${declareFont('heading')}}
.card{display:grid;gap:${spacing.sm}px;padding:${spacing.lg}px;border:1px solid var(--border);border-radius:${radii.xl}px;background:var(--card)}
.muted{color:var(--textMuted)}
.small,.error{${declareFont('small')}}
.error{color:var(--danger)}
.badge{justify-self:start;padding:${spacing.xs}px ${spacing.md}px;border-radius:${radii.pill}px;background:var(--accentSoft);color:var(--accent);${declareFont('label')}}
input,button,.button{width:100%;min-height:${sizes.button}px;padding:${spacing.md}px ${spacing.lg}px;border:1px solid var(--controlBorder);border-radius:${radii.lg}px;background:var(--card);color:var(--text);font:inherit}
button,.button{display:grid;place-items:center;text-align:center;text-decoration:none;cursor:pointer;${declareFont('bodyStrong')}}
button{margin-top:${spacing.sm}px;border:0;background:var(--accent);color:var(--onAccent)}
.urgent{border:0;background:var(--danger);color:var(--onAccent)}
button:active,.button:active{opacity:.7}
input[aria-invalid=true]{border-color:var(--danger)}
:focus-visible{outline:2px solid var(--accent);outline-offset:2px}
`;
