import { screen, within } from "@testing-library/react-native";

import type { Capture, FormField } from "@/api/generated";
import {
  buildCapture,
  buildField,
  buildForm,
  buildMedia,
  buildProduct,
  buildStore,
  buildSurvey,
  buildSurveyResponse,
  buildVisit,
  FORM,
  STORE,
} from "@test/factories";
import { pressRadio } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import { renderReports } from "@test/renderReports";

const PHARMACY = buildStore({ name: "Farmasol Juárez", chain: "Farmasol" });
const PRODUCT = buildProduct();
const MARKET_VISIT = buildVisit({ status: "completed" });
const PHARMACY_VISIT = buildVisit({
  status: "completed",
  storeId: PHARMACY.id,
  storeName: PHARMACY.name,
  storeChain: PHARMACY.chain,
});

type Answer = Capture["values"][string];

/** Renders a form with one field, "Question", that was answered once in each store. */
function renderField(field: Partial<FormField>, marketAnswer: Answer, pharmacyAnswer: Answer) {
  const form = buildForm({ fields: [buildField({ key: "answer", label: "Question", ...field })] });
  return renderReports("Results", {
    forms: [form],
    products: [PRODUCT],
    stores: [STORE, PHARMACY],
    visits: [MARKET_VISIT, PHARMACY_VISIT],
    captures: [
      buildCapture({ formId: form.id, visitId: MARKET_VISIT.id, values: { answer: marketAnswer } }),
      buildCapture({
        formId: form.id,
        visitId: PHARMACY_VISIT.id,
        values: { answer: pharmacyAnswer },
      }),
    ],
  });
}

function listStoreNames() {
  return screen
    .getAllByText(/^(Mercado Alameda|Farmasol Juárez)$/)
    .map((text) => text.props.children);
}

test("each option shows its share of the answers", async () => {
  const options = ["Cooler", "End cap"];
  await renderField({ type: "multiple_choice", options }, options, ["Cooler"]);

  expect(screen.getByLabelText("Cooler: 100%, 2 answers")).toBeVisible();
  expect(screen.getByLabelText("End cap: 50%, 1 answer")).toBeVisible();
});

test.each(["Cooler", "10%25 off & more?"])(
  "the option %j opens the responses that chose it",
  async (option) => {
    await renderField({ type: "single_choice", options: [option, "None"] }, "None", option);

    await pressButton(`${option}: 50%, 1 answer`);

    expect(listStoreNames()).toEqual(["Farmasol Juárez"]);
  },
);

test("a long list of options is revealed on request", async () => {
  const options = Array.from({ length: 12 }, (_, index) => `Brand ${index + 1}`);
  await renderField({ type: "single_choice", options }, "Brand 1", "Brand 12");

  await pressButton("Show more (4)");

  expect(screen.getByLabelText("Brand 12: 50%, 1 answer")).toBeVisible();
});

test("No opens the responses that answered No", async () => {
  await renderField({ type: "yes_no" }, false, true);

  await pressButton("No: 50%, 1 answer");

  expect(listStoreNames()).toEqual(["Mercado Alameda"]);
});

test("a number shows its mean and range", async () => {
  await renderField({ type: "number" }, 0, 12.5);

  for (const label of ["Average: 6.25", "Lowest: 0", "Highest: 12.5"]) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

test("a response shows a number as it was typed", async () => {
  await renderField({ type: "number" }, 0, 1.125);

  await pressButton("Question");

  expect(screen.getByText("0")).toBeVisible();
  expect(screen.getByText("1.125")).toBeVisible();
});

describe("a product", () => {
  const field = { type: "product_list" as const, productIds: [PRODUCT.id] };

  test("shows its mean and range", async () => {
    await renderField(field, { [PRODUCT.id]: 2 }, { [PRODUCT.id]: 7 });

    expect(screen.getByText("4.5 avg")).toBeVisible();
    expect(screen.getByText("Range 2–7 · 2 answers")).toBeVisible();
  });

  test("shows its share of Yes", async () => {
    await renderField(
      { ...field, productValueType: "yes_no" },
      { [PRODUCT.id]: true },
      { [PRODUCT.id]: false },
    );

    expect(screen.getByText("50% yes")).toBeVisible();
  });

  test("opens its value in each store", async () => {
    await renderField(field, { [PRODUCT.id]: 2 }, { [PRODUCT.id]: 7 });

    await pressButton("Cola 600 ml");

    const row = screen.getByRole("button", { name: "Farmasol Juárez" });
    expect(within(row).getByText("7")).toBeVisible();
  });
});

test("a text answer opens its visit", async () => {
  await renderField({ type: "text" }, "Shelf was empty", "All good");

  await pressButton("Shelf was empty");

  expect(screen).toHavePathname(`/visit/${MARKET_VISIT.id}`);
});

test("the gallery opens a response's photos in the viewer", async () => {
  await renderField({ type: "photo" }, [buildMedia().url], [buildMedia().url, buildMedia().url]);
  await pressButton("Question");

  await pressButton("Photo 2 of 2");

  expect(screen.getByRole("heading", { name: "Farmasol Juárez" })).toBeVisible();
  expect(screen.getByText("Photo 2 of 2")).toBeVisible();
});

test.each([
  ["Chain: All chains", "Farmasol"],
  ["Store: All stores", "Farmasol Juárez"],
])(
  "the filter %j narrows the figures and the responses behind them",
  async (filterName, option) => {
    await renderField({ type: "number" }, 10, 20);

    await pressButton(filterName);
    await pressRadio(option);
    await pressButton("Average: 20");

    expect(screen.getByRole("button", { name: "Farmasol Juárez" })).toBeVisible();
    expect(screen.queryByText("Mercado Alameda")).toBeNull();
  },
);

test("a deactivated survey keeps its results", async () => {
  const survey = buildSurvey({ active: false });
  await renderReports("Results", {
    forms: [FORM],
    surveys: [survey],
    visits: [MARKET_VISIT],
    responses: [buildSurveyResponse({ surveyId: survey.id, visitId: MARKET_VISIT.id })],
  });

  await pressButton("Shelf check");
  await pressRadio("Survey · Deactivated");

  expect(screen.getByLabelText("Yes: 100%, 1 answer")).toBeVisible();
});

test('a form without responses reads "No data for this period"', async () => {
  await renderReports("Results", { forms: [FORM] });

  expect(screen.getByText("No data for this period")).toBeVisible();
});

test("an organisation without forms or surveys is told where they are created", async () => {
  await renderReports("Results");

  expect(screen.getByText("No forms or surveys yet")).toBeVisible();
});
