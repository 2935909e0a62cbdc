import { createInvalidInputError, DomainError, REASONS } from "@fyraften/domain";
import { HttpsError, onCall } from "firebase-functions/https";
import * as v from "valibot";
import { getCaller } from "./getCaller.js";

/**
 * Builds one callable from `{ schema, authorize, handler, isPublic?, options? }`. The handler gets
 * one object: the dependencies plus `caller`, `input`, `now` and `ipAddress`.
 */
export function createCallable(name, definition, dependencies) {
  const { schema, authorize, handler, isPublic = false, options } = definition;

  return onCall({ ...dependencies.functionOptions, ...options }, async (request) => {
    try {
      const now = dependencies.clock.getNow();
      const caller = isPublic ? null : await getCaller(dependencies.database, request.auth);
      const input = parseInput(schema, request.data ?? {});
      if (!isPublic) authorize({ caller, input });
      const ipAddress = getIpAddress(request.rawRequest);
      return (await handler({ ...dependencies, caller, input, now, ipAddress })) ?? {};
    } catch (error) {
      throw await convertError(error, name, dependencies.errorReporter);
    }
  });
}

// Google's front end appends the real address; the client can write the entries before it.
function getIpAddress({ headers, ip }) {
  return headers?.["x-forwarded-for"]?.split(",").at(-1).trim() ?? ip;
}

function parseInput(schema, data) {
  const result = v.safeParse(schema, data, { abortEarly: true, message: "Check this value." });
  if (result.success) return replaceLoneSurrogates(result.output);

  const [issue] = result.issues;
  throw createInvalidInputError(v.getDotPath(issue) ?? "input", issue.message);
}

// Firestore cannot store half of a surrogate pair, which a length limit can cut from an emoji.
function replaceLoneSurrogates(input) {
  const replaceText = (_key, value) => (typeof value === "string" ? value.toWellFormed() : value);
  return JSON.parse(JSON.stringify(input, replaceText));
}

async function convertError(error, functionName, errorReporter) {
  if (error instanceof HttpsError) return error;
  if (error instanceof DomainError) {
    const { reason, message, details } = error;
    return new HttpsError(REASONS[reason], message, { ...details, reason });
  }
  await errorReporter.reportError(error, { functionName });
  return error;
}
