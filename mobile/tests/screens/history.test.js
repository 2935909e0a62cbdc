import { DAY_MS } from "@fyraften/domain";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openHistory } from "../support/redemptionActions";
import { renderApp } from "../support/renderApp";
import { pressControl } from "../support/userActions";

async function openProfileAfterVisit() {
  const fixture = await backend.createRedeemableOffer();
  await backend.redeemOffer(fixture);
  await renderApp({ account: fixture.member });
  await pressControl("Profile");
  return fixture;
}

function scrollToEnd() {
  fireEvent.scroll(screen.getByText("Saved so far"), {
    nativeEvent: {
      contentOffset: { x: 0, y: 1000 },
      contentSize: { width: 390, height: 2200 },
      layoutMeasurement: { width: 390, height: 1500 }
    }
  });
}

test("Profile lists the latest visit", async () => {
  const { venue } = await openProfileAfterVisit();

  expect(await screen.findByText(venue.name)).toBeOnTheScreen();
});

test("Profile links to the whole history", async () => {
  await openProfileAfterVisit();

  await pressControl("See all visits");

  expect(await screen.findByRole("heading", { name: "History" })).toBeOnTheScreen();
});

test("History loads older visits at the end of the list", async () => {
  const fixture = await backend.createRedeemableOffer();
  const visits = Array.from({ length: 22 }, (_, index) => ({
    ...fixture,
    redeemedAt: new Date(backend.clock.getNow() - index * DAY_MS).toISOString()
  }));
  await backend.addPastRedemptions(visits);
  await renderApp({ account: fixture.member });
  await openHistory();
  await screen.findByText("January 2027");

  await waitFor(() => {
    scrollToEnd();
    expect(screen.queryByText(/^Fri 25 Dec/)).toBeOnTheScreen();
  });
});
