import type { Mail } from '../mail';

/** Names a kind of timed work, and types what it is given. */
export interface Job<Payload> {
  name: string;
  readonly payload?: Payload;
}

export const defineJob = <Payload>(name: string): Job<Payload> => ({ name });

export const mailJob = defineJob<Mail>('mail');
