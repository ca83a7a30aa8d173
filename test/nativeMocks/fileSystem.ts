import path from "node:path/posix";

/** An in-memory expo-file-system that rejects what the native module rejects. */

const CACHE_PATH = "/cache";
const DOCUMENT_PATH = "/documents";

export const disk = {
  files: new Map<string, string>(),
  directories: new Set<string>(),
  /** Runs in `move`, after an existing destination was deleted and before the rename. */
  beforeRename: jest.fn<void | Promise<void>, [destinationPath: string]>(),
};

export function resetDisk() {
  disk.files.clear();
  disk.directories = new Set([CACHE_PATH, DOCUMENT_PATH]);
  disk.beforeRename.mockReset();
}

abstract class Entry {
  path: string;

  constructor(...segments: (string | Entry)[]) {
    this.path = path.join(
      ...segments.map((segment) =>
        typeof segment === "string" ? segment.replace("file://", "") : segment.path,
      ),
    );
  }

  get uri() {
    return `file://${this.path}`;
  }

  get name() {
    return path.basename(this.path);
  }

  get parentDirectory(): Directory {
    return new Directory(path.dirname(this.path));
  }

  abstract get exists(): boolean;

  requireExistence() {
    if (!this.exists) throw new Error(`${this.path} does not exist`);
  }
}

export class Directory extends Entry {
  get exists() {
    return disk.directories.has(this.path);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.path} already exists`);
    if (this.exists) return;
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    this.parentDirectory.requireExistence();
    disk.directories.add(this.path);
  }

  list() {
    this.requireExistence();
    const isChild = (entryPath: string) => path.dirname(entryPath) === this.path;
    return [
      ...[...disk.directories].filter(isChild).map((childPath) => new Directory(childPath)),
      ...[...disk.files.keys()].filter(isChild).map((childPath) => new File(childPath)),
    ];
  }

  delete() {
    for (const child of this.list()) child.delete();
    disk.directories.delete(this.path);
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  get exists() {
    return disk.files.has(this.path);
  }

  async text() {
    this.requireExistence();
    return disk.files.get(this.path)!;
  }

  write(text: string) {
    this.parentDirectory.requireExistence();
    disk.files.set(this.path, text);
  }

  delete() {
    this.requireExistence();
    disk.files.delete(this.path);
  }

  async copy(destination: File, { overwrite = false } = {}) {
    const text = await this.text();
    destination.prepareAsDestination(overwrite);
    destination.write(text);
  }

  async move(destination: File, { overwrite = false } = {}) {
    const text = await this.text();
    destination.prepareAsDestination(overwrite);
    await disk.beforeRename(destination.path);
    destination.write(text);
    this.delete();
    this.path = destination.path;
  }

  private prepareAsDestination(overwrite: boolean) {
    if (this.exists && !overwrite) throw new Error(`${this.path} already exists`);
    disk.files.delete(this.path);
  }
}

export const Paths = { cache: new Directory(CACHE_PATH), document: new Directory(DOCUMENT_PATH) };
