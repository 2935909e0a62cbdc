/**
 * Returns a file store on Cloud Storage. `getBucket` is a function because the bucket's name is
 * known only at run time.
 */
export function createBucketFileStore(getBucket) {
  return {
    saveFile: (path, buffer) =>
      getBucket().file(path).save(buffer, { contentType: "image/jpeg", resumable: false }),

    async readFile(path) {
      const [buffer] = await getBucket().file(path).download();
      return buffer;
    },

    deleteFile: (path) => getBucket().file(path).delete({ ignoreNotFound: true })
  };
}
