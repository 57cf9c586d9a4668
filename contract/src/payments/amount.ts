import { z } from 'zod';
import { MAX_AMOUNT_MINOR } from './money';

/** An amount that staff set, in the currency's minor unit. */
export const amountSchema = z
  .int('The amount must be a whole number of the smallest coin.')
  .min(0, 'The amount cannot be negative.')
  .max(MAX_AMOUNT_MINOR, 'That amount is too large.');
