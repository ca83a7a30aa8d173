import pytest

from vereda.features.imports.fields import (
    FIELD_SET_BY_RESOURCE_TYPE,
    PRODUCT_FIELDS,
    SCHEDULE_FIELDS,
    STORE_FIELDS,
    USER_FIELDS,
)
from vereda.features.imports.mapping import resolve_mapping


@pytest.mark.parametrize(
    "columns",
    [
        ["STORE_NO", "StoreName", "Chain name", "Street address", "TOWN", "Lat.", "Long"],
        ["idTienda", "Nombre de la tienda", "CADENA", "Direccion", "Ciudad", "Latitud", "Longitud"],
        ["Código da loja", "Nome fantasia", "Rede", "Endereço", "Cidade", "Latitude", "Longitude"],
    ],
)
def test_store_headers_are_recognised_in_three_languages(columns):
    field_names = ["code", "name", "chain", "address", "city", "lat", "lng"]

    mapping = resolve_mapping(columns[::-1], STORE_FIELDS, {})

    assert mapping == dict(zip(field_names, columns, strict=True))


@pytest.mark.parametrize("field_set", FIELD_SET_BY_RESOURCE_TYPE.values())
@pytest.mark.parametrize("convert_case", [str, str.upper])
def test_api_field_names_are_recognised(field_set, convert_case):
    expected_mapping = {field.name: convert_case(field.name) for field in field_set.fields}

    assert resolve_mapping(list(expected_mapping.values()), field_set, {}) == expected_mapping


@pytest.mark.parametrize("column", ["ZIP code", "Código postal", "Tax ID", "No.", "Radius (km)"])
def test_similar_header_is_not_suggested(column):
    assert resolve_mapping([column, "Name"], STORE_FIELDS, {}) == {"name": "Name"}


def test_own_name_is_preferred_to_another_name():
    mapping = resolve_mapping(["Brand name", "Item full name", "SKU"], PRODUCT_FIELDS, {})

    assert mapping["name"] == "Item full name"


def test_required_field_falls_back_to_a_partial_match():
    assert resolve_mapping(["Nombre del negocio"], STORE_FIELDS, {}) == {
        "name": "Nombre del negocio"
    }


def test_supervisor_email_is_not_the_user_email():
    mapping = resolve_mapping(["E-mail do supervisor", "Employee e-mail", "Nome"], USER_FIELDS, {})

    assert mapping == {
        "name": "Nome",
        "email": "Employee e-mail",
        "supervisor": "E-mail do supervisor",
    }


def test_schedule_prefers_identifiers_to_names():
    columns = ["Promotor", "Correo", "Día de visita", "Tienda", "Código de tienda"]

    mapping = resolve_mapping(columns, SCHEDULE_FIELDS, {})

    assert mapping == {"user": "Correo", "weekdays": "Día de visita", "store": "Código de tienda"}


def test_overridden_column_is_not_suggested_for_another_field():
    mapping = resolve_mapping(["Name", "Chain", "City"], STORE_FIELDS, {"name": "Chain"})

    assert mapping == {"name": "Chain", "city": "City"}


def test_null_override_leaves_the_field_unmapped():
    mapping = resolve_mapping(["ID", "Name"], STORE_FIELDS, {"code": None})

    assert mapping == {"code": None, "name": "Name"}
