import { uploadImageSchema } from "@fyraften/domain";
import { requireUploadAccess } from "../auth/accessGuards.js";
import { createLazyHandler } from "./createLazyHandler.js";

const loadImageUploadService = () => import("../images/imageUploadService.js");

export const imageCallables = {
  uploadImage: {
    schema: uploadImageSchema,
    authorize: requireUploadAccess,
    handler: createLazyHandler(loadImageUploadService, "uploadImage"),
    // The largest accepted image decodes to 75 MB.
    options: { memory: "1GiB", concurrency: 4 }
  }
};
