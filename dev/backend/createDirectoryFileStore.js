import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

/** Stands in for the Cloud Storage bucket. */
export function createDirectoryFileStore(rootDirectory) {
  return {
    rootDirectory,
    async saveFile(path, buffer) {
      await mkdir(dirname(join(rootDirectory, path)), { recursive: true });
      await writeFile(join(rootDirectory, path), buffer);
    },
    readFile: (path) => readFile(join(rootDirectory, path)),
    deleteFile: (path) => rm(join(rootDirectory, path), { force: true })
  };
}
