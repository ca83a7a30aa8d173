from tests.support.contracts import load_contract, parametrize_vectors
from vereda.features.fields.rules import validate_answers
from vereda.features.fields.schemas import FormFieldSchema

CONTRACT = load_contract("field-validation.json")


@parametrize_vectors(CONTRACT["validation"])
def test_validation_matches_the_contract(vector):
    field = FormFieldSchema.model_validate(CONTRACT["fields"][vector["field"]])

    assert validate_answers([field], vector["answers"]) == vector["expected"]
