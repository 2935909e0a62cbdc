const WEB_URL_PATTERN = /^https?:\/\/(?:[^/?#\\]*@)?([^/?#\\]+)([^?#]*)/i;

/** Returns where `url` opens: "browser" (in the app), "system" (a PDF), or null for nowhere. */
export function getLinkTarget(url) {
  const path = url.match(WEB_URL_PATTERN)?.[2];
  if (path === undefined) return null;
  // Android's WebView cannot show a PDF.
  return /\.pdf$/i.test(path) ? "system" : "browser";
}

export function getHostName(url) {
  return url.match(WEB_URL_PATTERN)?.[1].replace(/^www\./, "") ?? "";
}
