import { currencyDecimals, formatMoney, MAX_AMOUNT_MINOR, plainAmount } from './money';

export type ParsedPrice = { ok: true; amountMinor: number } | { ok: false; message: string };

const refuse = (message: string): ParsedPrice => ({ ok: false, message });

/** Reads a price as people type one: "60", "60.00", "60,00", "£60", "1 200,50 EUR". It never guesses. */
export function parsePrice(typed: string, currency: string): ParsedPrice {
  const decimals = currencyDecimals(currency);
  const example = plainAmount(60 * 10 ** decimals, currency);
  const unreadable = refuse(`Enter the amount in figures, like ${example}.`);

  const text = typed.normalize('NFKC').trim();
  if (/^[^\d]*[-−–]/.test(text)) return refuse('The amount cannot be negative.');
  const [, before = '', figures, after = ''] =
    /^((?:\p{L}+\.|[^\d.,])*)([\d.,\s'’]*\d)(?:[.,]-?)?(\D*)$/u.exec(text) ?? [];
  if (!figures) return unreadable;
  for (const mark of [before.trim(), after.trim()]) {
    if (mark && !namesCurrency(mark, currency)) {
      return refuse(`Amounts are in ${currency}. Enter figures alone, like ${example}.`);
    }
  }

  const [, head = '', separator, tail = ''] = /^(.*)([.,])(\d+)$/.exec(figures) ?? [];
  let [whole, fraction] = separator ? [head, tail] : [figures, ''];
  if (separator && head.includes(separator)) {
    [whole, fraction] = [figures, ''];
  } else if (tail.length === 3 && /^[1-9]\d{0,2}$/.test(head)) {
    // "1,200" and "1.200" are twelve hundred in one country and one and a fifth in another.
    const isThousands = decimals === 0 || (decimals === 2 && separator === ',');
    const isFraction = decimals === 3 && separator === '.';
    if (isThousands) [whole, fraction] = [figures, ''];
    else if (!isFraction) {
      return refuse(
        `“${figures}” could mean two amounts. Enter ${head}${tail} or ${head}.${tail.slice(0, decimals)}.`,
      );
    }
  }

  if (!/^(\d*|\d{1,3}([.,\s'’])(\d{2,3}\2)*\d{3})$/.test(whole)) return unreadable;
  if (/[1-9]/.test(fraction.slice(decimals))) {
    return refuse(
      decimals ? `${currency} has ${decimals} decimal places.` : `${currency} has no decimal places.`,
    );
  }
  const amountMinor = Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0').slice(0, decimals));
  if (amountMinor > MAX_AMOUNT_MINOR) {
    return refuse(`The amount can be at most ${formatMoney(MAX_AMOUNT_MINOR, currency, 'en')}.`);
  }
  return { ok: true, amountMinor };
}

function namesCurrency(mark: string, currency: string): boolean {
  const symbols = (['code', 'symbol', 'narrowSymbol'] as const).map((currencyDisplay) =>
    new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay })
      .format(0)
      .replace(/[\d.\s]/g, '')
      .toUpperCase(),
  );
  return symbols.includes(mark.replace(/\.$/, '').toUpperCase());
}
