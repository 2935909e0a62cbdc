/** Returns "2,415 kr" or "49.50 kr", and "—" for a null `amountDkk`. */
export function formatDkk(amountDkk) {
  if (amountDkk === null) return "—";
  const [kroner, ore] = amountDkk.toFixed(2).split(".");
  const groupedKroner = kroner.replace(/\B(?=(\d{3})+$)/g, ",");
  return ore === "00" ? `${groupedKroner} kr` : `${groupedKroner}.${ore} kr`;
}
