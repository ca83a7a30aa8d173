import { TimeSlicer } from "./TimeSlicer";

test("lets a timer run once a slice is used up", async () => {
  const events = [];
  setTimeout(() => events.push("timer"), 0);

  const mapping = new TimeSlicer().mapItems(["a", "b", "c"], (item) => {
    events.push(item);
    jest.setSystemTime(Date.now() + 5);
  });
  await jest.runAllTimersAsync();
  await mapping;

  expect(events).toEqual(["a", "b", "timer", "c"]);
});

test.each([0, 1, 501, 2345])("sorts %i items as the built-in stable sort does", async (length) => {
  const items = Array.from({ length }, (_, index) => ({ index, key: (index * 37) % 101 }));
  const compareItems = (first, second) => first.key - second.key;

  const sortedItems = await new TimeSlicer().sortItems(items, compareItems);

  expect(sortedItems).toEqual([...items].sort(compareItems));
});
