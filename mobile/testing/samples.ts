import type { Samples } from '../../server/testing/serve-samples';

export const samples: Samples = JSON.parse(process.env.SAMPLES!);
