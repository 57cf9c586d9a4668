export const CODE_LENGTH = 6;

/** The digits of a mailed code, whatever was typed or pasted around them. */
export function digitsOf(typed: string): string {
  return typed.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** An invitation's code, from the code as typed or from its whole link. */
export function invitationCodeIn(typed: string): string {
  const text = typed.normalize('NFKC');
  const linked = /invite\/(\w+)/i.exec(text)?.[1];
  return (linked ?? text).replace(/[^a-z\d]/gi, '').toUpperCase();
}
