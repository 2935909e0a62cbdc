import { Platform } from "react-native";
import { getFooterPadding } from "../../src/components/base/getFooterPadding";

test("a footer keeps a margin where the system covers nothing", () => {
  expect(getFooterPadding(0)).toBe(12);
});

test("only Android adds that margin to the system's inset", () => {
  expect(getFooterPadding(48)).toBe(Platform.select({ ios: 48, android: 60 }));
});
