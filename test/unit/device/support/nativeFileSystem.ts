// An in-memory react-native-fs with the stricter behaviour of each platform:
// a copy or move never overwrites (iOS), and a failed write is partial (Android).

export const DocumentDirectoryPath = '/documents';
export const CachesDirectoryPath = '/caches';
export const ExternalDirectoryPath = '/external';

export const files = new Map();
const directories = new Set();
let isDiskFull = false;

export const resetFileSystem = () => {
  files.clear();
  directories.clear();
  isDiskFull = false;
};

export const simulateFullDisk = () => {
  isDiskFull = true;
};

const getPath = uri => uri.replace('file://', '');

const listFiles = uri =>
  [...files.keys()].filter(path => `${path}/`.startsWith(`${getPath(uri)}/`));

const assertAbsent = uri => {
  if (files.has(getPath(uri))) {
    throw new Error(`EEXIST: ${uri}`);
  }
};

export const exists = async uri => listFiles(uri).length > 0;

export const mkdir = async path => {
  directories.add(path);
};

export const readFile = async uri => files.get(getPath(uri));

export const writeFile = async (path, content) => {
  if (!directories.has(path.slice(0, path.lastIndexOf('/')))) {
    throw new Error(`ENOENT: ${path}`);
  }
  if (isDiskFull) {
    files.set(path, content.slice(0, 1));
    throw new Error(`ENOSPC: ${path}`);
  }
  files.set(path, content);
};

export const unlink = async uri => {
  if (!(await exists(uri))) {
    throw new Error(`ENOENT: ${uri}`);
  }
  listFiles(uri).forEach(path => files.delete(path));
  directories.delete(getPath(uri));
};

export const copyFile = async (source, destination) => {
  assertAbsent(destination);
  await writeFile(destination, await readFile(source));
};

export const moveFile = async (source, destination) => {
  assertAbsent(destination);
  files.set(getPath(destination), await readFile(source));
  await unlink(source);
};
