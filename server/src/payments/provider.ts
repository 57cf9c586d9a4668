import type { PaymentIntent } from '@hypno/contract/payments/schemas';
import type { Scope } from '../platform/scope';
import type { PaymentRow } from './read-payments';

/** What the payment sheet says below the amount. All of it is plain text. */
export interface SheetContent {
  heading: string;
  text: string;
  showsReference?: boolean;
  /** The first is the main one. */
  choices?: { value: string; label: string }[];
  /** The page reloads itself until the payment settles. */
  isWorking?: boolean;
}

/** A way of taking money. Each step runs under the diary's lock, on a payment that is pending. */
export interface PaymentProvider {
  begin(scope: Scope, payment: PaymentRow, intent: PaymentIntent): Promise<void>;
  sheet(scope: Scope, payment: PaymentRow): Promise<SheetContent>;
  /** The client picked one of the sheet's choices. */
  choose(scope: Scope, payment: PaymentRow, choice: string): Promise<void>;
}
