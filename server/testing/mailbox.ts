import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type Delivery = ParsedMail & { recipient: string; text: string; subject: string };

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox(port = 0) {
  const deliveries: Delivery[] = [];
  const taken = new Set<Delivery>();
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      simpleParser(stream).then((mail) => {
        deliveries.push({ ...mail, recipient: session.envelope.rcptTo[0]!.address } as Delivery);
        arrivals.emit('mail');
        done();
      }, done);
    },
  });
  // A sender that is killed mid-mail is no fault of the mailbox.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  const to = (recipient: string) => deliveries.filter((mail) => mail.recipient === recipient);

  /** Waits for the oldest matching mail that no earlier call returned. */
  async function next(recipient: string, subject = /./): Promise<Delivery> {
    const signal = AbortSignal.timeout(30_000);
    for (;;) {
      const mail = to(recipient).find((mail) => !taken.has(mail) && subject.test(mail.subject));
      if (mail) {
        taken.add(mail);
        return mail;
      }
      await once(arrivals, 'mail', { signal });
    }
  }

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    deliveries,
    to,
    next,
    nextCode: async (recipient: string) => (await next(recipient, /sign-in code/)).text.match(/\d{6}/)![0],
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
