import { directProvider } from './direct-provider';
import { testProvider } from './test-provider';

export const providers = { test: testProvider, direct: directProvider };
