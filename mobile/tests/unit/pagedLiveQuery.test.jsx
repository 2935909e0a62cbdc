import { act, renderHook, waitFor } from "@testing-library/react-native";
import { QueryProvider } from "../../src/state/queries/QueryProvider";
import { usePagedLiveQuery } from "../../src/state/queries/usePagedLiveQuery";
import { ServicesContext } from "../../src/state/ServicesContext";
import { createTestDevice } from "../support/createTestDevice";

/** A collection in which each row's name is its id. It applies cursors and limits to that name. */
function createDatabase(names) {
  const listeners = new Set();
  function emitRows({ descriptor: { startAfter, endAt, limit }, onData }) {
    const matchingNames = [...names]
      .sort()
      .filter((name) => (!startAfter || name > startAfter[0]) && (!endAt || name <= endAt[0]));
    onData(matchingNames.slice(0, limit).map((name) => ({ id: name, name })));
  }

  return {
    listeners,
    subscribe(descriptor, onData) {
      const listener = { descriptor, onData };
      listeners.add(listener);
      Promise.resolve(listener).then(emitRows);
      return () => listeners.delete(listener);
    },
    addRow(name) {
      names.push(name);
      listeners.forEach(emitRows);
    }
  };
}

/** Shows the first page of the rows b, c, d, e and f, two to a page. */
async function renderList() {
  const services = { ...createTestDevice(), database: createDatabase([..."bcdef"]) };
  const hook = renderHook(
    (collection) => usePagedLiveQuery({ collection, orderBy: [["name", "asc"]] }, { pageSize: 2 }),
    {
      initialProps: "members",
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <QueryProvider>{children}</QueryProvider>
        </ServicesContext>
      )
    }
  );
  const expectNames = (expectedNames) =>
    waitFor(() =>
      expect(hook.result.current.data?.map((row) => row.name).join("")).toBe(expectedNames)
    );
  await expectNames("bc");

  return {
    ...hook,
    database: services.database,
    expectNames,
    async loadNextPage(expectedNames) {
      act(() => hook.result.current.fetchNextPage());
      await expectNames(expectedNames);
    }
  };
}

test("pages follow each other until one is short", async () => {
  const list = await renderList();

  await list.loadNextPage("bcde");
  await list.loadNextPage("bcdef");

  expect(list.result.current.hasNextPage).toBe(false);
});

test("a row added to a complete page pushes no row out of the list", async () => {
  const list = await renderList();
  await list.loadNextPage("bcde");

  act(() => list.database.addRow("a"));

  await list.expectNames("abcde");
});

test("another descriptor starts again from the first page", async () => {
  const list = await renderList();
  await list.loadNextPage("bcde");

  list.rerender("venues");

  await list.expectNames("bc");
});

test("unmounting stops the listener of every page", async () => {
  const list = await renderList();
  await list.loadNextPage("bcde");

  list.unmount();

  expect(list.database.listeners.size).toBe(0);
});
