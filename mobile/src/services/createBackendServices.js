import { createAuthService } from "./createAuthService";
import { createDatabaseService } from "./createDatabaseService";
import { createFunctionsService } from "./createFunctionsService";

export function createBackendServices({ clients, functionsBaseUrl, connectivity, errorReporter }) {
  return {
    auth: createAuthService(clients.auth),
    database: createDatabaseService(clients.firestore),
    functions: createFunctionsService({
      functions: clients.functions,
      baseUrl: functionsBaseUrl,
      connectivity,
      errorReporter
    })
  };
}
