/** An in-memory implementation of the subset of expo-file-system that the adapters use. */
export const fileContents = new Map<string, Buffer>();

type PathSegment = string | { uri: string };

function joinSegments(segments: PathSegment[]): string {
  return segments.map(segment => (typeof segment === 'string' ? segment : segment.uri)).join('/');
}

export function listFiles(directoryUri: string): string[] {
  return [...fileContents.keys()].filter(uri => uri.startsWith(`${directoryUri}/`));
}

export class Directory {
  uri: string;

  constructor(...segments: PathSegment[]) {
    this.uri = joinSegments(segments);
  }

  get exists() {
    return listFiles(this.uri).length > 0;
  }

  create() {}

  delete() {
    listFiles(this.uri).forEach(uri => fileContents.delete(uri));
  }
}

export class File {
  uri: string;

  constructor(...segments: PathSegment[]) {
    this.uri = joinSegments(segments);
  }

  get exists() {
    return fileContents.has(this.uri);
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get size() {
    return this.readContent().length;
  }

  create(options?: { overwrite?: boolean }) {
    if (this.exists && !options?.overwrite) {
      throw new Error(`File exists: uri=${this.uri}`);
    }
    this.write('');
  }

  write(content: string) {
    fileContents.set(this.uri, Buffer.from(content));
  }

  async bytes() {
    return new Uint8Array(this.readContent());
  }

  async base64() {
    return this.readContent().toString('base64');
  }

  async move(directory: Directory) {
    const destinationUri = joinSegments([directory, this.name]);
    fileContents.set(destinationUri, this.readContent());
    this.delete();
    this.uri = destinationUri;
  }

  delete() {
    if (!fileContents.delete(this.uri)) {
      throw new Error(`File not found: uri=${this.uri}`);
    }
  }

  private readContent(): Buffer {
    const content = fileContents.get(this.uri);
    if (!content) {
      throw new Error(`File not found: uri=${this.uri}`);
    }
    return content;
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///documents'),
};
