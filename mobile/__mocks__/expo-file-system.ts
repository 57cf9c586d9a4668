/** Each file's size by its address, and how the next download goes. */
export const phoneDisk = {
  files: new Map<string, number>(),
  folders: new Set<string>(),
  download: 'whole' as 'whole' | 'cut short' | 'dropped',
};

const DOWNLOAD_BYTES = 1000;

type Part = string | { uri: string };
const join = (parts: Part[]) => parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');

export class Directory {
  uri: string;
  constructor(...parts: Part[]) {
    this.uri = join(parts);
  }
  get exists() {
    return phoneDisk.folders.has(this.uri);
  }
  create() {
    phoneDisk.folders.add(this.uri);
  }
  delete() {
    if (!phoneDisk.folders.delete(this.uri)) throw new Error('No such folder');
    for (const uri of phoneDisk.files.keys()) if (uri.startsWith(this.uri)) phoneDisk.files.delete(uri);
  }
}

export class File {
  uri: string;
  constructor(...parts: Part[]) {
    this.uri = join(parts);
  }
  get exists() {
    return phoneDisk.files.has(this.uri);
  }
  get size() {
    return phoneDisk.files.get(this.uri) ?? 0;
  }
  create() {
    this.write('');
  }
  write(text: string) {
    phoneDisk.files.set(this.uri, text.length);
  }
  delete() {
    if (!phoneDisk.files.delete(this.uri)) throw new Error('No such file');
  }
  async move(to: File) {
    phoneDisk.files.set(to.uri, this.size);
    this.delete();
    this.uri = to.uri;
  }

  /** As on Android, a download that fails leaves what it had written. */
  static async downloadFileAsync(
    _url: string,
    to: File,
    { onProgress }: { onProgress(progress: object): void },
  ) {
    const bytesWritten = phoneDisk.download === 'whole' ? DOWNLOAD_BYTES : DOWNLOAD_BYTES / 2;
    phoneDisk.files.set(to.uri, bytesWritten);
    onProgress({ bytesWritten, totalBytes: DOWNLOAD_BYTES });
    if (phoneDisk.download === 'dropped') throw new Error('Connection reset');
    return to;
  }
}

export const Paths = { document: new Directory('file:///documents'), cache: new Directory('file:///cache') };
export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };
