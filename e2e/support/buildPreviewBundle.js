import { PREVIEW_URL } from "@fyraften/dev/devSettings.js";

/** Requests the preview's bundle once, so that no journey waits for the first build. */
export default async function buildPreviewBundle({ isProduction = false } = {}) {
  const html = await (await fetch(PREVIEW_URL)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  const response = await fetch(
    new URL(isProduction ? getProductionUrl(bundlePath) : bundlePath, PREVIEW_URL)
  );
  const body = await response.text();
  if (!response.ok) throw new Error(`the preview bundle failed to build: ${body.slice(0, 2000)}`);
}

export function getProductionUrl(bundleUrl) {
  return bundleUrl.replace("dev=true", "dev=false&minify=true");
}
