import json
from pathlib import Path

import pytest

CONTRACTS_DIRECTORY = Path(__file__).parents[3] / "contracts"


def load_contract(file_name):
    return json.loads((CONTRACTS_DIRECTORY / file_name).read_text(encoding="utf-8"))


def parametrize_vectors(vectors):
    """Run the test once per vector, passed as `vector` and identified by its `name`."""
    return pytest.mark.parametrize("vector", vectors, ids=lambda vector: vector["name"])
