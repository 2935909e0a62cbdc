import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { ActionButton } from "../../src/components/base/ActionButton";
import { BottomSheet } from "../../src/components/base/BottomSheet";
import { renderComponent } from "../support/renderComponent";
import { pressControl } from "../support/userActions";

const DISMISSALS = {
  "the Close button": () => pressControl("Close"),
  "the scrim": () =>
    fireEvent.press(screen.getByTestId("sheet-scrim", { includeHiddenElements: true })),
  "Android's back button": () => fireEvent(screen.UNSAFE_getByType(Modal), "requestClose"),
  "a drag": () => dragSheet({ translationY: 120 }),
  "a fling": () => dragSheet({ translationY: 30, velocityY: 1500 })
};

function renderSheet(sheetProps) {
  const handlers = { onClose: jest.fn(), onDiscard: jest.fn() };
  renderComponent(
    <BottomSheet
      isOpen
      title="Reject"
      {...sheetProps}
      footer={<ActionButton label="Send" />}
      {...handlers}
    />
  );
  return handlers;
}

async function dragSheet(event) {
  await act(async () => fireGestureHandler(getByGestureTestId("sheet-drag"), [event]));
}

test.each(Object.keys(DISMISSALS))("%s closes a sheet without changes", async (name) => {
  const { onClose } = renderSheet({ hasUnsavedChanges: false });

  await DISMISSALS[name]();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each(Object.keys(DISMISSALS))("%s asks before closing a sheet with changes", async (name) => {
  const { onClose } = renderSheet({ hasUnsavedChanges: true });

  await DISMISSALS[name]();

  expect(screen.getByText("Discard what you've entered?")).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test("a short, slow drag leaves the sheet open", async () => {
  const { onClose } = renderSheet({ hasUnsavedChanges: false });

  await dragSheet({ translationY: 30, velocityY: 100 });

  expect(onClose).not.toHaveBeenCalled();
});

test("Discard drops the changes and closes the sheet", async () => {
  const { onClose, onDiscard } = renderSheet({ hasUnsavedChanges: true });
  await pressControl("Close");

  await pressControl("Discard");

  expect(onDiscard).toHaveBeenCalledTimes(1);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("Keep editing brings the sheet's own action back", async () => {
  const { onDiscard } = renderSheet({ hasUnsavedChanges: true });
  await pressControl("Close");

  await pressControl("Keep editing");

  expect(screen.getByRole("button", { name: "Send" })).toBeOnTheScreen();
  expect(onDiscard).not.toHaveBeenCalled();
});

test("a sheet offers no Discard while it is submitting", async () => {
  renderSheet({ hasUnsavedChanges: true, isSubmitting: true });

  await pressControl("Close");

  expect(screen.queryByRole("button", { name: "Discard" })).not.toBeOnTheScreen();
});
