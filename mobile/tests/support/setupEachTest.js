import { format } from "node:util";
import { configure } from "@testing-library/react-native";
import { resetListHeight } from "./listLayout";
import { closeRenderedApps } from "./renderedApps";

// The presets replace the network with mocks; these tests talk to the real emulators.
Object.assign(globalThis, globalThis.nodeNetwork);
// React captures a stack for each element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 8;
configure({ asyncUtilTimeout: 30_000 });

// Real listeners and timers update state at any moment, which act() cannot wrap.
const ACT_WARNING = /not wrapped in act|not configured to support act/;
let consoleProblems = [];

for (const method of ["error", "warn"]) {
  console[method] = (...args) => {
    const message = format(...args);
    if (!ACT_WARNING.test(message)) consoleProblems.push(message);
  };
}

afterEach(async () => {
  await closeRenderedApps();
  resetListHeight();
  const problems = consoleProblems;
  consoleProblems = [];
  expect(problems).toEqual([]);
});
