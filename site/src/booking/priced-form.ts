import { parsePrice } from '@hypno/contract/payments/parse-price';
import type { z } from 'zod';

type Reading<Body> =
  { body: Body; errors: Record<string, never> } | { body: null; errors: Record<string, string> };

/**
 * Reads a form whose fields ending in "Minor" hold a price as it was typed. A blank deposit is none;
 * a blank price is an error, so that nothing is made free by accident.
 */
export function readPricedForm<Body>(
  schema: z.ZodType<Body>,
  values: object,
  currency: string,
): Reading<Body> {
  const errors: Record<string, string> = {};
  const entries = Object.entries(values).map(([name, typed]) => {
    if (!name.endsWith('Minor')) return [name, typed];
    const price = parsePrice(name === 'depositMinor' ? typed.trim() || '0' : typed, currency);
    if (!price.ok) errors[name] = price.message;
    return [name, price.ok ? price.amountMinor : undefined];
  });

  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return { body: result.data, errors: {} };
  for (const { path, message } of result.error.issues) errors[path.join('.')] ??= message;
  return { body: null, errors };
}
