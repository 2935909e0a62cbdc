import { CODE_LIFETIME_MS, MINUTE_MS } from "@fyraften/domain";

const VALIDITY = `It works once, for ${CODE_LIFETIME_MS / MINUTE_MS} minutes.`;

export function buildSignInMessage(code) {
  return {
    subject: `${code} is your Fyraften code`,
    heading: "Here's your code",
    paragraphs: [`Type this code in Fyraften to sign in. ${VALIDITY}`],
    code,
    footnote: "Didn't ask for it? Then ignore this mail. We will never ask you for a code."
  };
}

export function buildEmailChangeMessage(code) {
  return {
    subject: `${code} confirms your new Fyraften address`,
    heading: "Confirm your new address",
    paragraphs: [
      `Type this code in Fyraften to sign in with this address from now on. ${VALIDITY}`
    ],
    code,
    footnote: "Didn't ask for it? Then ignore this mail, and nothing changes."
  };
}

export function buildEmailChangedMessage({ email, contactEmail }) {
  return {
    subject: "Your Fyraften address has changed",
    heading: "Your address has changed",
    paragraphs: [
      `From now on you sign in to Fyraften with ${email}.`,
      `If this wasn't you, write to ${contactEmail} straight away.`
    ]
  };
}
