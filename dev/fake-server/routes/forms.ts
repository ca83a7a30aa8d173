import type {
  Form,
  FormField,
  FormFieldInput,
  FormInput,
  FormVersion,
  Survey,
  SurveyInput,
  SurveyVersion,
} from "@/api/generated";

import { addCatalogueRoutes, assignVersion, type VersionedRow } from "../catalogue";
import { createRouter } from "../context";
import { getRow } from "../scoping";
import type { State } from "../state";

export function addFieldDefaults(input: FormFieldInput): FormField {
  return {
    options: [],
    min: null,
    max: null,
    requiredField: false,
    productIds: [],
    productValueType: "number",
    ...input,
  };
}

/** Assigns the version of `row`, and appends the version that it replaces to `previousRows`. */
function recordVersion<Row extends VersionedRow>(
  previousRows: Row[],
  row: Row,
  storedRow?: Row,
): Row {
  const versionedRow = assignVersion(row, storedRow);
  if (storedRow && storedRow.version < versionedRow.version) previousRows.push({ ...storedRow });
  return versionedRow;
}

export function getFormVersion(state: State, formId: string, version: number): FormVersion {
  const forms = [...state.forms, ...state.previousForms].filter((row) => row.version === version);
  const { name, fields } = getRow(forms, formId, "formId");
  return { formId, version, name, fields };
}

export function getSurveyVersion(state: State, surveyId: string, version: number): SurveyVersion {
  const surveys = [...state.surveys, ...state.previousSurveys].filter(
    (row) => row.version === version,
  );
  const { title, questions } = getRow(surveys, surveyId, "surveyId");
  return { surveyId, version, title, questions };
}

export const formRouter = createRouter();

addCatalogueRoutes<Form, FormInput>(formRouter, {
  getTable: (state) => state.forms,
  getSearchTexts: (form) => [form.name],
  buildRow(values, state, storedForm) {
    const fields = values.fields.map(addFieldDefaults);
    const form: Form = { required: false, version: 1, ...values, fields };
    return recordVersion(state.previousForms, form, storedForm);
  },
});

formRouter.get("/:id/versions/:version", (context) => {
  const { id, version } = context.req.param();
  return context.json(getFormVersion(context.var.state, id, Number(version)));
});

export const surveyRouter = createRouter();

addCatalogueRoutes<Survey, SurveyInput>(surveyRouter, {
  getTable: (state) => state.surveys,
  getSearchTexts: (survey) => [survey.title],
  buildRow(values, state, storedSurvey) {
    const questions = values.questions.map(addFieldDefaults);
    const storeIds = Array.isArray(values.storeIds) ? values.storeIds : null;
    const survey: Survey = { version: 1, ...values, questions, storeIds };
    return recordVersion(state.previousSurveys, survey, storedSurvey);
  },
});

surveyRouter.get("/:id/versions/:version", (context) => {
  const { id, version } = context.req.param();
  return context.json(getSurveyVersion(context.var.state, id, Number(version)));
});
