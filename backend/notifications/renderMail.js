import escapeHtml from "escape-html";

const TAGLINE = "Fyraften, for Copenhagen's hospitality workers";
// Mail clients ignore style sheets and web fonts, so the app's palette is repeated inline.
const STYLES = {
  page: "margin:0;padding:24px 12px;background:#F4EEFA;font-family:Figtree,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;color:#2A1740",
  frame: "width:100%;max-width:520px;margin:0 auto",
  banner:
    "padding:24px 28px;border-radius:20px 20px 0 0;background:#2A1740;color:#FFFFFF;font-size:26px;font-weight:700;letter-spacing:-0.5px",
  content:
    "padding:28px 28px 12px;border-radius:0 0 20px 20px;background:#FFFCF8;word-break:break-word",
  heading: "margin:0 0 16px;font-size:24px;line-height:30px",
  paragraph: "margin:0 0 16px;font-size:16px;line-height:24px",
  code: "margin:0 0 16px;padding:18px 0 18px 8px;border-radius:14px;background:#FFD57A;font-size:36px;font-weight:700;letter-spacing:8px;text-align:center",
  quote:
    "margin:0 0 16px;padding:16px;border-radius:14px;background:#E2F7EE;font-size:16px;line-height:24px",
  footnote: "margin:0 0 16px;font-size:14px;line-height:20px;color:#5E5570",
  footer: "padding:16px 28px;font-size:13px;line-height:18px;color:#5E5570;text-align:center"
};

/**
 * Returns `{ subject, text, html }` for `message`, which is `{ subject, heading, paragraphs, code?,
 * quote?, footnote? }`. Every field is plain text.
 */
export function renderMail(message, contactEmail) {
  const blocks = [
    ...message.paragraphs.map((text) => ({ kind: "paragraph", text })),
    ...["code", "quote", "footnote"].map((kind) => ({ kind, text: message[kind] }))
  ].filter((block) => block.text);
  const footer = `${TAGLINE}\nQuestions? Write to ${contactEmail}`;
  const subject = message.subject.replace(/\s+/g, " ");

  return {
    subject,
    text: `${[message.heading, ...blocks.map(renderTextBlock), `-- \n${footer}`].join("\n\n")}\n`,
    html: renderHtml({ subject, heading: message.heading, blocks, footer })
  };
}

function renderTextBlock({ kind, text }) {
  return kind === "quote" ? `> ${splitLines(text).join("\n> ")}` : text;
}

function renderHtml({ subject, heading, blocks, footer }) {
  const paragraphs = blocks.map(
    ({ kind, text }) => `<p style="${STYLES[kind]}">${formatHtmlText(text)}</p>`
  );
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${formatHtmlText(subject)}</title>
</head>
<body style="${STYLES.page}">
<table role="presentation" cellpadding="0" cellspacing="0" style="${STYLES.frame}">
<tr><td style="${STYLES.banner}">fyraften<span style="color:#63E2BE">.</span></td></tr>
<tr><td style="${STYLES.content}">
<h1 style="${STYLES.heading}">${formatHtmlText(heading)}</h1>
${paragraphs.join("\n")}
</td></tr>
<tr><td style="${STYLES.footer}">${formatHtmlText(footer)}</td></tr>
</table>
</body>
</html>`;
}

function formatHtmlText(text) {
  return splitLines(escapeHtml(text)).join("<br>");
}

function splitLines(text) {
  return text.split(/\r\n|\r|\n/);
}
