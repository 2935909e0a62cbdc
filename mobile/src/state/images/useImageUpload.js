export function useImageUpload() {
  return {};
}
