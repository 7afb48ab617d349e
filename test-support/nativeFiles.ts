// The native sides of the file dialogs and of file access, on a real folder.
import * as fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { disk } from './nativeSqlite';

const DATABASE_FOLDER = '/databases';
const folder = name => path.join(path.dirname(disk.file), name);

/** The traveller's own documents, and what they do in a dialog. */
export const documents = {
  /** The file that they choose to open. With null, they close any dialog. */
  choice: '',
  /** While set, saving ends with this error. */
  saveError: null,
  saved: [],
  reads: 0,
  reset() {
    Object.assign(documents, {
      choice: '',
      saveError: null,
      saved: [],
      reads: 0,
    });
  },
  choose(content) {
    documents.choice = folder('chosen file.txt');
    fs.writeFileSync(documents.choice, content);
  },
  leftInCache: () => fs.existsSync(folder('cache/outbox')),
};

function openDialog() {
  if (documents.choice === null) {
    throw Object.assign(new Error('Closed'), { code: 'OPERATION_CANCELED' });
  }
}

function realPath(given) {
  if (given.startsWith(DATABASE_FOLDER)) {
    return given.replace(`${DATABASE_FOLDER}/journal.db`, disk.file);
  }
  const plain = given.startsWith('file:') ? fileURLToPath(given) : given;
  return plain.startsWith('/cache') ? folder(plain) : plain;
}

export const RNDocumentPicker = {
  async pick() {
    openDialog();
    const { size } = fs.statSync(documents.choice);
    return [{ uri: pathToFileURL(documents.choice).href, size }];
  },
  async writeDocuments({ sourceUris: [uri] }) {
    openDialog();
    const name = path.basename(uri);
    documents.saved.push({ name, bytes: fs.readFileSync(realPath(uri)) });
    return [{ uri, name, error: documents.saveError }];
  },
  releaseSecureAccess: async () => null,
};

export const FileAccess = {
  getConstants: () => ({ CacheDir: '/cache', DatabaseDir: DATABASE_FOLDER }),
  exists: async at => fs.existsSync(realPath(at)),
  mkdir: async at => fs.mkdirSync(realPath(at), { recursive: true }),
  unlink: async at => fs.rmSync(realPath(at), { recursive: true }),
  cp: async (from, to) => fs.copyFileSync(realPath(from), realPath(to)),
  writeFile: async (at, text) => fs.writeFileSync(realPath(at), text),
  async readFile(at) {
    documents.reads++;
    return fs.readFileSync(realPath(at), 'utf8');
  },
};
