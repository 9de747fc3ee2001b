import { Platform } from 'react-native';
import { deviceState } from '../support/device-state';

const CACHE = 'file:///app/cache';
const DOCUMENTS = 'file:///app/documents';
const onAndroid = () => Platform.OS === 'android';
const pickedFolder = () =>
  onAndroid() ? 'content://documents/tree/primary%3ADocuments' : 'file:///shared/Documents';

/**
 * `files` maps each URI to its bytes. `folderPicker` is what the user does there: 'picks', 'cancels', or 'denied'
 * for a folder that may not be written. Set `fault` to a function of (call, uri) that may throw.
 * `network` answers a download: given its URL and options, it gives the bytes or throws.
 */
export const fileSystem = deviceState('file-system', () => ({
  files: new Map(),
  folders: new Set([CACHE, DOCUMENTS]),
  folderPicker: 'picks',
  fault: undefined,
  network: undefined,
}));

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));
const nameOf = (uri) => decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
const within = (uris, folder) => [...uris].filter((uri) => uri.startsWith(`${folder}/`));

/** What the user saved through the folder picker, as `{name, bytes}`. */
export const savedDocuments = () =>
  within(fileSystem.files.keys(), pickedFolder()).map((uri) => ({
    name: nameOf(uri).split('/').at(-1),
    bytes: fileSystem.files.get(uri),
  }));

/** The URIs of the files in the app's own folders. */
export const allAppFiles = () => within(fileSystem.files.keys(), 'file:///app');

const storedName = (uri) => Buffer.from(uri.split('/').at(-1), 'base64url').toString();

/** The same without the saved copies of the bank's lists. */
export const appFiles = () => allAppFiles().filter((uri) => !storedName(uri).startsWith('cache:'));

export const hasSavedCopy = (name) => allAppFiles().some((uri) => storedName(uri) === `cache:${name}`);

class Entry {
  constructor(first, ...names) {
    const base = (first.uri ?? first).replace(/\/$/, '');
    if (base.startsWith('content:') && names.length > 0) throw new Error('A content URI has no child paths');
    this.path = [base, ...names.map((name) => encodeURI(name))].join('/');
  }

  get name() {
    return nameOf(this.path);
  }

  check(call, { mustExist }) {
    fileSystem.fault?.(call, this.uri);
    if (!(mustExist ? this.exists : fileSystem.folders.has(parentOf(this.path))))
      throw new Error(`No such file or directory: ${this.uri}`);
  }
}

export const FileMode = { ReadOnly: 'r' };

export class File extends Entry {
  /** Android writes as it receives, so a failure leaves a part behind. */
  static createDownloadTask = (url, file, options) => ({
    async downloadAsync() {
      if (onAndroid()) file.write('part');
      file.write(await fileSystem.network(url, options));
      return file;
    },
  });

  get uri() {
    return this.path;
  }

  get exists() {
    return fileSystem.files.has(this.path);
  }

  get size() {
    return fileSystem.files.get(this.path)?.length ?? 0;
  }

  write(content) {
    this.check('write', { mustExist: false });
    fileSystem.files.set(this.path, new Uint8Array(Buffer.from(content)));
  }

  async bytes() {
    this.check('read', { mustExist: true });
    return fileSystem.files.get(this.path).slice();
  }

  async text() {
    return Buffer.from(await this.bytes()).toString();
  }

  open() {
    return { readBytes: (length) => fileSystem.files.get(this.path).slice(0, length), close() {} };
  }

  rename(name) {
    void this.move(new File(parentOf(this.path), name));
  }

  /** Into a folder. Neither system replaces a file there or picks another name, and only Android gives a code. */
  async copy(folder) {
    const bytes = await this.bytes();
    if (onAndroid() && savedDocuments().some(({ name }) => name === this.name))
      throw Object.assign(new Error('Destination already exists'), {
        code: 'ERR_DESTINATION_ALREADY_EXISTS',
      });
    folder.createFile(this.name).write(bytes);
  }

  async move(destination, { overwrite } = {}) {
    this.check('move', { mustExist: true });
    if (destination.exists && !overwrite) throw new Error('Destination already exists');
    fileSystem.files.set(destination.path, fileSystem.files.get(this.path));
    fileSystem.files.delete(this.path);
    this.path = destination.path;
  }

  delete() {
    this.check('delete', { mustExist: true });
    fileSystem.files.delete(this.path);
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (fileSystem.folderPicker === 'cancels') {
      const code = onAndroid() ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED';
      throw Object.assign(new Error('The picker was canceled'), { code });
    }
    fileSystem.folders.add(pickedFolder());
    return new Directory(pickedFolder());
  }

  get uri() {
    return `${this.path}/`;
  }

  get exists() {
    return fileSystem.folders.has(this.path);
  }

  create({ idempotent, intermediates } = {}) {
    if (this.exists && !idempotent) throw new Error('It already exists');
    const parent = new Directory(parentOf(this.path));
    if (intermediates && !parent.exists) parent.create({ intermediates });
    this.check('create', { mustExist: false });
    fileSystem.folders.add(this.path);
  }

  /** iOS refuses a name that is taken. On Android the URI ends in a document id, and the provider renames. */
  createFile(name) {
    if (fileSystem.folderPicker === 'denied') throw new Error("Missing 'WRITE' permission for the folder");
    const prefix = onAndroid() ? 'primary:Documents/' : '';
    const named = (text) => new File(`${this.path}/${encodeURIComponent(prefix + text)}`);
    let file = named(name);
    if (file.exists && !onAndroid()) throw new Error('The file already exists');
    for (let copy = 1; file.exists; copy++) file = named(name.replace(/(\.[^.]*)?$/, ` (${copy})$1`));
    fileSystem.files.set(file.path, new Uint8Array());
    return file;
  }

  list() {
    this.check('list', { mustExist: true });
    const children = (uris) => [...uris].filter((uri) => parentOf(uri) === this.path);
    return [
      ...children(fileSystem.folders).map((uri) => new Directory(uri)),
      ...children(fileSystem.files.keys()).map((uri) => new File(uri)),
    ];
  }

  delete() {
    this.check('delete', { mustExist: true });
    for (const uri of within(fileSystem.files.keys(), this.path)) fileSystem.files.delete(uri);
    for (const uri of [this.path, ...within(fileSystem.folders, this.path)]) fileSystem.folders.delete(uri);
  }
}

export const Paths = { cache: new Directory(CACHE), document: new Directory(DOCUMENTS) };
