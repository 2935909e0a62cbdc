/** Says where `box` is on the page, for a screen reader. */
export function describeBox({ x, y, width, height }, index) {
  const formatRange = (start, length) =>
    `${Math.round(start * 100)} to ${Math.round((start + length) * 100)} percent`;
  return `Box ${index + 1}, ${formatRange(x, width)} across, ${formatRange(y, height)} down`;
}
