import { uploadImageSchema } from "@fyraften/domain";
import { authorizeUpload, uploadImage } from "../images/imageUploadService.js";

export const imageCallables = {
  uploadImage: {
    schema: uploadImageSchema,
    authorize: authorizeUpload,
    handler: uploadImage,
    // The largest accepted image decodes to 75 MB.
    options: { memory: "1GiB", concurrency: 4 }
  }
};
