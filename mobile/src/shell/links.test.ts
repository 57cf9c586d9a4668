import { expect, test } from 'vitest';
import { routeForLink } from './links';

test.each([
  ['https://practice.example/invite/ABCD2345', '/invite/ABCD2345'],
  ['hypnotherapy://invite/ABCD2345', 'hypnotherapy://invite/ABCD2345'],
  ['https://other.example/invite/ABCD2345', '/another-server'],
  ['https://practice.example.other.example/invite/ABCD2345', '/another-server'],
])('%s leads to %s', (link, route) => expect(routeForLink(link, 'https://practice.example')).toBe(route));
