import contract from "@contracts/field-validation.json";

import { validateAnswers } from "./answerRules";

test.each(contract.validation)("validation matches the contract: $name", (vector) => {
  expect(validateAnswers([contract.fields[vector.field]], vector.answers)).toEqual(vector.expected);
});
