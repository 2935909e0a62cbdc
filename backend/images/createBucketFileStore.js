/**
 * Returns a file store on Cloud Storage. `getBucket` resolves to the bucket on first use, so that
 * functions without images never load the Storage client.
 */
export function createBucketFileStore(getBucket) {
  const getFile = async (path) => (await getBucket()).file(path);

  return {
    async saveFile(path, buffer) {
      const file = await getFile(path);
      await file.save(buffer, { contentType: "image/jpeg", resumable: false });
    },

    async readFile(path) {
      const file = await getFile(path);
      const [buffer] = await file.download();
      return buffer;
    },

    async deleteFile(path) {
      const file = await getFile(path);
      await file.delete({ ignoreNotFound: true });
    }
  };
}
