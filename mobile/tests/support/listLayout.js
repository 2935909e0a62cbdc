const DEFAULT_LIST_HEIGHT = 1500;
const ROW_HEIGHT = 100;
// Every member's app mounts as many offer cards as fit, so they get their real height.
const OFFER_CARD_HEIGHT = 300;

let listHeight = DEFAULT_LIST_HEIGHT;

/** Replaces FlashList's measurements, since Jest has no layout engine. */
export const listMeasurements = {
  measureParentSize: () => createLayout(listHeight),
  measureFirstChildLayout: () => createLayout(listHeight),
  measureItemLayout: (cell) => createLayout(isOfferCard(cell) ? OFFER_CARD_HEIGHT : ROW_HEIGHT)
};

/** Makes lists tall enough to mount `cardCount` offer cards, until the test ends. */
export function fitOfferCards(cardCount) {
  listHeight = cardCount * OFFER_CARD_HEIGHT;
}

export function resetListHeight() {
  listHeight = DEFAULT_LIST_HEIGHT;
}

function createLayout(height) {
  return { x: 0, y: 0, width: 390, height };
}

function isOfferCard(cell) {
  return Boolean(cell.props.children[0]?.props.offer);
}
