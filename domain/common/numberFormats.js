/** Returns "1,204". */
export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** Returns "2,415 kr" or "49.50 kr", and "—" for a null `amountDkk`. */
export function formatDkk(amountDkk) {
  if (amountDkk === null) return "—";

  const [kroner, ore] = amountDkk.toFixed(2).split(".");
  return ore === "00" ? `${formatInteger(kroner)} kr` : `${formatInteger(kroner)}.${ore} kr`;
}
