import { screen } from "@testing-library/react-native";

import { FORM } from "@test/factories";
import { fillFields } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import { renderVisitInProgress } from "@test/renderVisit";

async function savePrice(text, thousandsSeparator) {
  const { server, device } = await renderVisitInProgress({ forms: [FORM] });
  device.phone.thousandsSeparator = thousandsSeparator;
  await pressButton(/Shelf check/);
  await fillFields({ Price: text });
  await pressButton("Save");
  return server.state.captures;
}

test.each([
  ["1,250", ",", "Type 1250, with no thousands separator. For decimals, type 1.250."],
  ["1.250", ".", "Type 1250, with no thousands separator. For decimals, type 1,250."],
])("%s is refused on a phone that groups thousands with %j", async (text, separator, message) => {
  expect(await savePrice(text, separator)).toEqual([]);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("1,250 is 1.25 on a phone that groups thousands with a point", async () => {
  expect(await savePrice("1,250", ".")).toMatchObject([{ values: { price: 1.25 } }]);
});
