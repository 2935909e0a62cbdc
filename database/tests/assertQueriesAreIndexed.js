import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { isDeepStrictEqual } from "node:util";
import { LOOPBACK_HOST, PORTS } from "@fyraften/dev/devSettings.js";

const INDEX_FILE_URL = new URL("../firestore.indexes.json", import.meta.url);

/**
 * The emulator runs any query, but reports the indexes that production would need. This asserts
 * that firestore.indexes.json declares each one for the queries run so far in `projectId`.
 */
export async function assertQueriesAreIndexed(projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const url = `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`;
  const { reports = [] } = await (await fetch(url)).json();
  const declared = JSON.parse(readFileSync(INDEX_FILE_URL, "utf8"));

  const missingIndexes = reports.map(convertReport).filter((index) => !isDeclared(index, declared));
  assert.ok(
    missingIndexes.length === 0,
    `firestore.indexes.json lacks ${JSON.stringify(missingIndexes)}`
  );
}

function convertReport({ index }) {
  return {
    collectionGroup: index.name.match(/collectionGroups\/([^/]+)/)[1],
    queryScope: index.queryScope,
    fields: index.fields.filter((field) => field.fieldPath !== "__name__")
  };
}

function isDeclared(index, { indexes, fieldOverrides }) {
  if (index.fields.length > 1) return indexes.some((entry) => isDeepStrictEqual(entry, index));
  if (index.queryScope === "COLLECTION") return true;

  const [{ fieldPath, ...mode }] = index.fields;
  return fieldOverrides.some(
    (override) =>
      override.collectionGroup === index.collectionGroup &&
      override.fieldPath === fieldPath &&
      override.indexes.some((entry) =>
        isDeepStrictEqual(entry, { ...mode, queryScope: index.queryScope })
      )
  );
}
