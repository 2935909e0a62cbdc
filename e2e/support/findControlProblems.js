/** Returns a sentence for each visible control that has no name or is smaller than 44 points. */
export function findControlProblems(page) {
  return page.evaluate(() => {
    const MIN_SIZE = 44;
    const roles = ["button", "link", "tab", "checkbox", "radio", "switch"];
    const selector = ["input", "textarea", ...roles.map((role) => `[role="${role}"]`)].join();
    const controls = [...document.querySelectorAll(selector)].filter(
      (control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]')
    );

    return controls.flatMap((control) => {
      const name = control.getAttribute("aria-label") || control.textContent;
      const { offsetWidth: width, offsetHeight: height } = control;
      if (!name) return [`a control has no name: ${control.outerHTML.slice(0, 120)}`];
      return Math.min(width, height) < MIN_SIZE ? [`control "${name}" is ${width}x${height}`] : [];
    });
  });
}
