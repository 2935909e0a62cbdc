/** Scrolls until the element of `locator` is at the top of its scroll view. */
export function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: "start" }));
}
