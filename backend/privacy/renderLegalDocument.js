import { getLegalPages } from "@fyraften/domain";
import escapeHtml from "escape-html";

const STYLE = `
  body { max-width: 40rem; margin: 0 auto; padding: 2rem 1.25rem; font: 1rem/1.5 system-ui, sans-serif; color: #2a1740; background: #fffcf8; }
  nav a { margin-right: 1rem; color: inherit; }
  h1 { margin-top: 3rem; }
  h2 { margin-bottom: 0; font-size: 1.1rem; }
  @media (prefers-color-scheme: dark) { body { color: #f4eefa; background: #160e22; } }`;

/** Returns one HTML document with every legal page, each under an anchor of its name. */
export function renderLegalDocument(contactEmail) {
  const pages = Object.entries(getLegalPages(contactEmail));
  const links = pages.map(([name, { title }]) => `<a href="#${name}">${escapeHtml(title)}</a>`);
  const articles = pages.map(
    ([name, { title, sections }]) =>
      `<h1 id="${name}">${escapeHtml(title)}</h1>${sections.map(renderSection).join("")}`
  );

  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Fyraften: privacy, terms and deletion</title>
<style>${STYLE}</style>
<nav><p><b>Fyraften</b></p>${links.join("")}</nav>
${articles.join("\n")}
</html>`;
}

function renderSection({ heading, paragraphs }) {
  return `<h2>${escapeHtml(heading)}</h2>${paragraphs.map((text) => `<p>${escapeHtml(text)}</p>`).join("")}`;
}
