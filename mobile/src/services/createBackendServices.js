import { createAuthService } from "./createAuthService";
import { createDatabaseService } from "./createDatabaseService";
import { createFunctionsService } from "./createFunctionsService";
import { createImageService } from "./createImageService";

export function createBackendServices({ clients, functionsBaseUrl, connectivity, errorReporter }) {
  const authService = createAuthService(clients.auth);
  return {
    auth: authService,
    images: createImageService({ authService, baseUrl: functionsBaseUrl, connectivity }),
    database: createDatabaseService(clients.firestore),
    functions: createFunctionsService({
      functions: clients.functions,
      baseUrl: functionsBaseUrl,
      connectivity,
      errorReporter
    })
  };
}
