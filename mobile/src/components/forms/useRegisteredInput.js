import { useContext, useEffect } from "react";
import { FieldRegistryContext } from "../base/useFieldRegistry";

/**
 * Adds the text input in `inputRef` to the enclosing InputScrollView, if any. Returns the ref of
 * the input below it, and a function that scrolls it above the keyboard.
 */
export function useRegisteredInput(inputRef) {
  const { inputRefs, addInput, revealInput } = useContext(FieldRegistryContext);
  useEffect(() => addInput(inputRef), [addInput, inputRef]);

  const index = inputRefs.indexOf(inputRef);
  return {
    nextInputRef: index === -1 ? undefined : inputRefs[index + 1],
    revealInput: () => revealInput(inputRef)
  };
}
