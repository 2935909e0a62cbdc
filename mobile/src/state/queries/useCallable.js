import { useMutation } from "@tanstack/react-query";
import { useServices } from "../ServicesContext";

/** Returns a mutation that calls `functionName` with its variables and fails with a RequestError. */
export function useCallable(functionName, { timeoutMs, ...options } = {}) {
  const { functions } = useServices();
  return useMutation({
    mutationFn: (input) => functions.call(functionName, input, { timeoutMs }),
    ...options
  });
}
