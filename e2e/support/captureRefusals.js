/**
 * Captures the screen once for each of `reasons`, with which the callable `functionName` is made to
 * refuse the press of the button `buttonName`, or `sendRequest`. The server is not called.
 */
export async function captureRefusals(
  phone,
  { functionName, buttonName, reasons, sendRequest = () => phone.press(buttonName) }
) {
  const { page } = phone;
  const urlPattern = `**/${functionName}`;

  for (const reason of reasons) {
    const error = { status: "FAILED_PRECONDITION", message: reason, details: { reason } };
    await page.route(urlPattern, (route) => route.fulfill({ status: 400, json: { error } }));
    await Promise.all([page.waitForResponse(urlPattern), sendRequest()]);
    await phone.capture(`refused-${reason.replaceAll("_", "-")}`);
    await page.unroute(urlPattern);
  }
}
