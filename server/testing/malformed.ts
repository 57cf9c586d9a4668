import fc from 'fast-check';

const NONSENSE = [
  ...[null, true, [], {}, [[]], [null], { length: 1 }, JSON.parse('{"constructor":{"prototype":1}}')],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53 - 1, -(2 ** 53 - 1), 1e308],
  ...['', ' ', '\0', 'a\0b', '\ud800', '%', '%ff', "'; --", '\\', '../..', 'a\r\nb', '👩‍👧'.repeat(300), 'NaN'],
  ...['0000-01-01', '0001-01-01', '9999-12-31', '2027-02-30', '24:00', '99:99'],
  ...[
    '0000-01-01T00:00:00Z',
    '0001-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
    '1969-12-31T23:59:59Z',
  ],
];

export const nonsense = fc.constantFrom<unknown>(...NONSENSE);

/** Real values by the name of their field, so that a request gets past the first look-up. */
export type Known = (name: string) => string | undefined;

function wellFormed(schema: any, name: string, known: Known): fc.Arbitrary<unknown> {
  const part = (inner: unknown, innerName = name) => nearlyRight(inner ?? {}, innerName, known);
  const choices = schema.anyOf ?? schema.oneOf;
  if (known(name) && schema.type === 'string') return fc.constant(known(name));
  if (choices) return fc.oneof(...choices.map((choice: unknown) => part(choice)));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([key, field]) => [key, part(field, key)]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
  }
  const formats: Record<string, fc.Arbitrary<unknown>> = {
    uuid: fc.uuid({ version: 4 }),
    date: fc.constantFrom('1988-04-12', new Date().toISOString().slice(0, 10)),
    'date-time': fc.constant(new Date().toISOString()),
    object: fc.dictionary(fc.constant('phone'), fc.constant(1), { minKeys: 1, noNullPrototype: true }),
    boolean: fc.boolean(),
    null: fc.constant(null),
  };
  if (schema.type === 'array') return fc.array(part(schema.items), { minLength: 1, maxLength: 2 });
  if (schema.type === 'integer' || schema.type === 'number') {
    return fc.constantFrom(1, 30, schema.minimum ?? 0, schema.maximum ?? 100);
  }
  return (
    formats[schema.format] ?? formats[schema.type] ?? fc.constantFrom('Sample', '09:00', 'sam@example.com')
  );
}

/** Values that follow a JSON schema except in a place or two, where a check is likeliest to be missing. */
export function nearlyRight(schema: any, name: string, known: Known): fc.Arbitrary<unknown> {
  return fc.oneof(
    { arbitrary: wellFormed(schema, name, known), weight: 5 },
    { arbitrary: nonsense, weight: 1 },
  );
}
