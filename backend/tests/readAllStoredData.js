import { readdir } from "node:fs/promises";

/**
 * Returns one `{ path, text }` for everything that the project stores: each document of each
 * collection and subcollection, each file, and each Auth user.
 */
export async function readAllStoredData({ firestore, fileStore, auth }) {
  const filePaths = await readdir(fileStore.rootDirectory, { recursive: true });
  const { users } = await auth.listUsers();
  return [
    ...(await readDocuments(firestore)),
    ...filePaths.map((path) => ({ path: `files/${path}`, text: "" })),
    ...users.map((user) => ({ path: `auth/${user.uid}`, text: JSON.stringify(user) }))
  ];
}

async function readDocuments(parent) {
  const collections = await parent.listCollections();
  const references = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const entries = references
    .flat()
    .map(async (reference) => [
      { path: reference.path, text: JSON.stringify((await reference.get()).data() ?? {}) },
      ...(await readDocuments(reference))
    ]);
  return (await Promise.all(entries)).flat();
}
