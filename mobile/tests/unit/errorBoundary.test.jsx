import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { ErrorBoundary } from "../../src/components/base/ErrorBoundary";
import { ThemeProvider } from "../../src/theme/ThemeProvider";

const RENDER_ERROR = new Error("render failed");
let isBroken;

function Content() {
  if (isBroken) throw RENDER_ERROR;
  return <Text>Offers</Text>;
}

async function renderBrokenContent() {
  const onError = jest.fn();
  render(
    <ThemeProvider>
      <ErrorBoundary onError={onError}>
        <Content />
      </ErrorBoundary>
    </ThemeProvider>
  );
  await screen.findByText("We dropped a tray");
  return onError;
}

beforeEach(() => {
  isBroken = true;
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

test("a render error is reported", async () => {
  expect(await renderBrokenContent()).toHaveBeenCalledWith(RENDER_ERROR);
});

test("Try again mounts the app afresh", async () => {
  await renderBrokenContent();
  isBroken = false;

  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(screen.getByText("Offers")).toBeOnTheScreen();
});
