import { getHostName, getLinkTarget } from "../../src/utils/menuLinks";

test.each([
  ["https://barlanterne.example/menu", "browser"],
  ["http://barlanterne.example", "browser"],
  ["https://barlanterne.example/menu?from=wine.pdf", "browser"],
  ["https://barlanterne.example/Menu.PDF?version=2#page=3", "system"],
  ["file:///menu.pdf", null],
  ["javascript:void(0)", null],
  ["intent://menu#Intent;scheme=https;end", null]
])("%s has the target %s", (url, expectedTarget) => {
  expect(getLinkTarget(url)).toBe(expectedTarget);
});

test("the host name leaves out credentials that imitate another host", () => {
  expect(getHostName("https://barlanterne.example@www.other.example/menu")).toBe("other.example");
});
