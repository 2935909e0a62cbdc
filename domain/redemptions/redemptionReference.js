// No 0, 1, I, L, O or U: a reference is read aloud and compared by eye.
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ";
const REFERENCE_LENGTH = 6;
const REFERENCE_COUNT = ALPHABET.length ** REFERENCE_LENGTH;
const HASH_MULTIPLIER = 1_000_003;

/** Returns a code such as "K7Q-2MD". It derives from `clientId`, so the phone knows it offline. */
export function getRedemptionReference(clientId) {
  const hash = [...clientId].reduce(
    (value, character) => (value * HASH_MULTIPLIER + character.charCodeAt(0)) % REFERENCE_COUNT,
    0
  );
  const code = [...hash.toString(ALPHABET.length).padStart(REFERENCE_LENGTH, "0")]
    .map((digit) => ALPHABET[parseInt(digit, ALPHABET.length)])
    .join("");
  return `${code.slice(0, 3)}-${code.slice(3)}`;
}
