import type { Notice } from '@/device/reminders';

/** What the app needs of a push service. */
export interface PushGateway {
  register(token: string): Promise<void>;
  onNotification(handler: (notice: Notice) => void): () => void;
}

/** Stands in for a push service: it delivers what is emitted on this device, so a closed app hears nothing. */
export class LocalPushGateway implements PushGateway {
  private readonly handlers = new Set<(notice: Notice) => void>();

  constructor(readonly register: (token: string) => Promise<void>) {}

  onNotification(handler: (notice: Notice) => void): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  emit(notice: Notice): void {
    this.handlers.forEach((handler) => handler(notice));
  }
}
