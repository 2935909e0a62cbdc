/** Scales text as a phone's font setting would, within each Text's own limit. 1 restores it. */
export async function setTextScale({ page, updateSettings }, scale) {
  await updateSettings({ fontScale: scale });
  await page.evaluate(() => visualViewport.dispatchEvent(new Event("resize")));
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.evaluate((scale) => {
    function getMaxScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
      let fiber = element[fiberKey].return;
      while (!["Text", "TextInput"].includes(fiber.type?.displayName) && fiber.return)
        fiber = fiber.return;
      const { allowFontScaling, maxFontSizeMultiplier = Infinity } = fiber.memoizedProps ?? {};
      return allowFontScaling === false ? 1 : maxFontSizeMultiplier;
    }

    for (const element of document.querySelectorAll('[style*="font-size"], input, textarea')) {
      const { fontSize, lineHeight } = (element.unscaledStyle ??= pickSizes(element));
      const factor = Math.min(scale, getMaxScale(element));
      element.style.fontSize = `${fontSize * factor}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * factor}px`;
      if (scale === 1) delete element.unscaledStyle;
    }

    function pickSizes(element) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    }
  }, scale);
}
