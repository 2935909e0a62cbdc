import { CALLABLE_DEFINITIONS } from "./callables/callableDefinitions.js";
import { createCallable } from "./callables/createCallable.js";
import { createTrigger } from "./callables/createTrigger.js";
import { friendshipTriggers } from "./callables/friendshipTriggers.js";
import { createImageEndpoints } from "./callables/imageEndpoints.js";
import { createLegalEndpoints } from "./callables/legalEndpoints.js";
import { mailTriggers } from "./callables/mailTriggers.js";
import { privacyTriggers } from "./callables/privacyTriggers.js";

const TRIGGER_DEFINITIONS = { ...mailTriggers, ...friendshipTriggers, ...privacyTriggers };

/**
 * Returns every Cloud Function by name. `dependencies` holds database, auth, clock, getHmacSecret,
 * getContactEmail, mailSender, fileStore, errorReporter, signInLimits and functionOptions.
 */
export function createFunctions(dependencies) {
  function createEach(definitions, createFunction) {
    return Object.fromEntries(
      Object.entries(definitions).map(([name, definition]) => [
        name,
        createFunction(name, definition, dependencies)
      ])
    );
  }

  return {
    ...createEach(CALLABLE_DEFINITIONS, createCallable),
    ...createEach(TRIGGER_DEFINITIONS, createTrigger),
    ...createImageEndpoints(dependencies),
    ...createLegalEndpoints(dependencies)
  };
}
