import { useState } from "react";

/**
 * The state of one sheet that serves a list's rows. `row` outlives closing, so a sheet keyed by the
 * row stays mounted while it animates out.
 */
export function useRowSheet() {
  const [row, setRow] = useState(null);
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(nextRow) {
    setRow(nextRow);
    setIsOpen(true);
  }

  return { row, openSheet, sheetProps: { isOpen, onClose: () => setIsOpen(false) } };
}
