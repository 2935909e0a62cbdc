import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { BoxToolbar } from "../../src/screens/applicant/redaction/BoxToolbar";
import { RedactionCanvas } from "../../src/screens/applicant/redaction/RedactionCanvas";
import { useBoxEditor } from "../../src/screens/applicant/redaction/useBoxEditor";
import { useViewport } from "../../src/screens/applicant/redaction/useViewport";
import { renderComponent } from "../support/renderComponent";
import { pressControl } from "../support/userActions";

const PROOF = { uri: "file:///proof.jpg", width: 1000, height: 1000, redactions: [] };

function ProofEditor() {
  const editor = useBoxEditor(PROOF.redactions);
  const viewport = useViewport(PROOF);
  return (
    <>
      <RedactionCanvas proof={PROOF} editor={editor} viewport={viewport} />
      <BoxToolbar editor={editor} viewport={viewport} />
    </>
  );
}

function renderEditor() {
  renderComponent(<ProofEditor />);
  fireEvent(screen.getByTestId("redaction-frame"), "layout", {
    nativeEvent: { layout: { width: 400, height: 400 } }
  });
}

/** Drags from the frame's top left corner to its middle. */
function dragToCenter(finalState = State.END) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId("box-drag"), [
      { state: State.BEGAN, x: 0, y: 0 },
      { state: State.ACTIVE, x: 10, y: 10 },
      { state: State.ACTIVE, x: 200, y: 200 },
      { state: finalState, x: 200, y: 200 }
    ])
  );
}

test("a box drawn on the zoomed proof covers the part that was under the finger", async () => {
  renderEditor();
  await pressControl("Zoom in");

  await dragToCenter();

  expect(screen.getByRole("radio")).toHaveAccessibleName(
    "Box 1, 25 to 50 percent across, 25 to 50 percent down"
  );
});

test("the arrows scroll the zoomed proof while no box is selected", async () => {
  renderEditor();
  await pressControl("Zoom in");

  await pressControl("Scroll down");

  expect(screen.getByTestId("redaction-canvas")).toHaveStyle({ left: -200, top: -280 });
});

test("a drag that a second finger interrupts leaves no box", async () => {
  renderEditor();

  await dragToCenter(State.CANCELLED);

  expect(screen.queryByRole("radio")).not.toBeOnTheScreen();
});
