import * as v from "valibot";

const MAX_MENU_URL_LENGTH = 500;
const MENU_URL_MESSAGE = "Enter a web address, like barlanterne.dk/menu.";
const WEB_SCHEME_PATTERN = /^(?:(https?):)?\/\//i;
// Dotted labels and an optional port. This leaves no room for another scheme or for credentials.
const HOST_PATTERN = /^(?:[\p{L}\p{N}][\p{L}\p{N}-]*\.)+\p{L}[\p{L}\p{N}-]+(?::[1-9]\d{0,3})?$/u;
const FORBIDDEN_PATH_PATTERN = /[\p{C}\\]|[^\S ]/u;

/** An optional link. Its output is an http or https URL, or null for missing or blank text. */
export const menuUrlSchema = v.pipe(
  v.nullish(v.string(MENU_URL_MESSAGE), ""),
  v.trim(),
  v.check((text) => text === "" || normalizeMenuUrl(text) !== null, MENU_URL_MESSAGE),
  v.transform(normalizeMenuUrl),
  v.check(
    (url) => url === null || url.length <= MAX_MENU_URL_LENGTH,
    `Use at most ${MAX_MENU_URL_LENGTH} characters.`
  )
);

/** Returns `text` as an http or https URL, with https as the default, or null if it is not one. */
function normalizeMenuUrl(text) {
  const scheme = text.match(WEB_SCHEME_PATTERN)?.[1]?.toLowerCase() ?? "https";
  const address = text.replace(WEB_SCHEME_PATTERN, "");
  const [host] = address.split(/[/?#]/, 1);
  const path = address.slice(host.length);
  if (!HOST_PATTERN.test(host) || FORBIDDEN_PATH_PATTERN.test(path)) return null;
  return `${scheme}://${host.toLowerCase()}${path.replace(/ /g, "%20")}`;
}
