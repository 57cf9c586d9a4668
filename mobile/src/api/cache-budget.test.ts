import { dehydrate, QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { fitToBudget } from './cache-budget';

function saved(answers: Record<string, unknown>) {
  const client = new QueryClient();
  Object.entries(answers).forEach(([key, data], age) =>
    client.setQueryData([key], data, { updatedAt: 1000 - age }),
  );
  return dehydrate(client).queries;
}

test('the newest answers that fit are kept, counted in bytes, and one huge answer evicts nothing', () => {
  const text = '語'.repeat(1000);
  const kept = fitToBudget(saved({ huge: text.repeat(9), newer: text, older: text, oldest: text }), 8000);
  expect(kept.map(({ queryKey }) => queryKey)).toEqual([['newer'], ['older']]);
});

test('a paged list keeps its first page', () => {
  const [list] = fitToBudget(saved({ list: { pages: ['one', 'two'], pageParams: [0, 50] } }), 8000);
  expect(list?.state.data).toEqual({ pages: ['one'], pageParams: [0] });
});
