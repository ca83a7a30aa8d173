import { expect, test } from "./support";
import { getButton } from "./support/adminSteps";
import { startField } from "./support/builderSteps";

test("saving a long form scrolls to the message about its invalid field", async ({
  organisation,
  openPhone,
  t,
}) => {
  const fields = Array.from({ length: 15 }, (_, index) => ({
    key: `shelf${index}`,
    label: `Shelf ${index}`,
    type: "number" as const,
  }));
  const { id } = await organisation.createForm({ fields });
  const phone = await openPhone(organisation.admin);
  await phone.openPath(`/admin/forms/${id}`);
  await startField(phone, t, "forms", { type: "single_choice", label: "Shelf level" });
  await getButton(phone, "Close").click();

  await getButton(phone, "Save form").click();

  await expect(phone.page.getByText("Field 16 is not ready")).toBeInViewport();
});
