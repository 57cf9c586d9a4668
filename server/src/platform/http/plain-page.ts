const STYLE = `
  body { margin: 0; min-height: 100dvh; display: grid; place-items: center; background: #111318; color: #e0e0e6;
    font: 17px/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
  main { box-sizing: border-box; width: 100%; max-width: 452px; padding: 32px 16px; display: grid; gap: 12px }
  h1 { margin: 12px 0 0; font-size: 28px; line-height: 1.2 }
  p { margin: 0 0 12px; color: #9a9ca8 }
  main > a { padding: 13px 20px; border-radius: 28px; background: #968ff8; color: #0c0a20; font-weight: 600;
    text-align: center; text-decoration: none }
  section a { color: #968ff8 }
  main > a + a { background: #968ff81f; color: #968ff8 }
  a:active { transform: scale(0.96) }
  section { margin-top: 16px; padding: 16px; border: 1px solid #2b303d; border-radius: 20px; background: #1a1d24 }
  code { font: 600 28px ui-monospace, monospace; letter-spacing: 0.12em; user-select: all }`;

/** A page with no script, in the app's look. Both arguments are HTML. */
export function plainPage(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<meta name="robots" content="noindex">
<meta name="referrer" content="no-referrer">
<link rel="icon" href="/manage/icon.svg">
<title>${title}</title>
<style>${STYLE}</style>
<main>
  <img src="/manage/icon.svg" alt="" width="56" height="56">
  ${content}
</main>
</html>`;
}
