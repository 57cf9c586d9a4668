import { createHash } from 'node:crypto';
import { formatMoney } from '@hypno/contract/payments/money';
import type { Payment } from '@hypno/contract/payments/schemas';
import escape from 'escape-html';
import type { SheetContent } from './provider';

const STYLE = `
  :root { color-scheme: dark; font: 17px/1.45 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
    background: #111318; color: #e0e0e6 }
  body { margin: 0 auto; max-width: 28rem; padding: 16px; overflow-wrap: anywhere }
  main { display: grid; gap: 12px }
  section { padding: 16px; border: 1px solid #2b303d; border-radius: 20px; background: #1a1d24 }
  h1, p { margin: 0 }
  h1 { font-size: 1.1rem }
  .quiet { color: #9a9ca8; white-space: pre-line }
  .amount { font-size: 2rem; font-weight: 700 }
  .reference { font-size: 1.4rem; font-weight: 600; letter-spacing: .04em; user-select: all }
  button { min-height: 52px; border: 0; border-radius: 999px; font: inherit; font-weight: 600; cursor: pointer;
    background: #2b303d; color: inherit }
  button:first-of-type { background: #968ff8; color: #0c0a20 }
  [role=alert] { color: #f87171 }
  button:active { opacity: .8 }`;

// A form would add a step to the history of the app that frames this page, and so swallow its Back.
const SCRIPT = `
  for (const button of document.querySelectorAll('button')) button.onclick = async () => {
    const headers = { 'content-type': 'application/json' };
    const { message } = await fetch('', { method: 'POST', headers, body: JSON.stringify({ choice: button.value }) })
      .then((reply) => reply.json())
      .catch(() => ({ message: 'No connection. Check your network and try again.' }));
    if (message) document.querySelector('[role=alert]').textContent = message;
    else location.reload();
  };`;

const allow = (source: string): string => `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

/** The page loads nothing. Only the app's own browser build may frame it. */
export const SHEET_POLICY = [
  "default-src 'none'",
  `style-src ${allow(STYLE)}`,
  `script-src ${allow(SCRIPT)}`,
  'img-src data:',
  "connect-src 'self'",
  "frame-ancestors 'self'",
].join('; ');

const PURPOSES: Record<Payment['kind'], string> = {
  deposit: 'Deposit for ',
  balance: 'Balance for ',
  refund: 'Refund for ',
  full: '',
  package: '',
};

export function sheetPage(content: SheetContent, payment?: Payment): string {
  const amount =
    payment &&
    `<section>
      <p class="quiet">${escape(PURPOSES[payment.kind] + payment.description)}</p>
      <p class="amount">${escape(formatMoney(payment.amountMinor, payment.currency, 'en'))}</p>
    </section>`;
  const reference =
    payment &&
    content.showsReference &&
    `<section>
      <p class="quiet">Your reference</p>
      <p class="reference">${escape(payment.providerRef)}</p>
    </section>`;
  const buttons = content.choices?.map(
    ({ value, label }) => `<button value="${escape(value)}">${escape(label)}</button>`,
  );

  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${content.isWorking ? '<meta http-equiv="refresh" content="1">' : ''}
<title>Payment</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
<main>
  ${amount ?? ''}
  <section role="status">
    <h1>${escape(content.heading)}</h1>
    <p class="quiet">${escape(content.text)}</p>
  </section>
  ${reference || ''}
  ${buttons?.join('') ?? ''}
  <p role="alert"></p>
</main>
<script>${SCRIPT}</script>
</html>`;
}
