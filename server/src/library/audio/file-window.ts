import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

const WINDOW_BYTES = 256 * 1024;

/** Reads anywhere in a file of any size while holding little of it. It blocks, so it is for worker threads. */
export class FileWindow {
  readonly size: number;
  private readonly descriptor: number;
  private storage = Buffer.alloc(WINDOW_BYTES);
  private start = 0;
  private end = 0;

  constructor(readonly path: string) {
    this.descriptor = openSync(path, 'r');
    this.size = fstatSync(this.descriptor).size;
  }

  /** The result is valid until the next read, and is shorter than asked for at the end of the file. */
  read(position: number, length: number): Buffer {
    const end = Math.min(position + length, this.size);
    if (position >= end) return Buffer.alloc(0);
    if (position < this.start || end > this.end) {
      if (end - position > this.storage.length) this.storage = Buffer.alloc(end - position);
      this.start = position;
      this.end = position + readSync(this.descriptor, this.storage, 0, this.storage.length, position);
    }
    return this.storage.subarray(position - this.start, end - this.start);
  }

  text(position: number, length: number): string {
    return this.read(position, length).toString('latin1');
  }

  close(): void {
    closeSync(this.descriptor);
  }
}
