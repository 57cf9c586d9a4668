import type { FormRequirement } from '@hypno/contract/forms/templates';

export const requirementNames: Record<FormRequirement, string> = {
  once: 'Required once, before the first session',
  every_booking: 'Required before every session',
  optional: 'Optional',
};
