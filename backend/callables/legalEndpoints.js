import { onRequest } from "firebase-functions/https";
import { renderLegalDocument } from "../privacy/renderLegalDocument.js";

export function createLegalEndpoints({ functionOptions, getContactEmail }) {
  return {
    getLegalTexts: onRequest(functionOptions, (request, response) => {
      response.set("Cache-Control", "public, max-age=3600");
      response.type("html").send(renderLegalDocument(getContactEmail()));
    })
  };
}
