"""The importable fields of each resource type, with headers in English, Spanish and Portuguese."""

from collections.abc import Callable
from dataclasses import dataclass
from itertools import product

from vereda.features.imports.parsing.keywords import parse_boolean, parse_role
from vereda.features.imports.parsing.numbers import (
    parse_code,
    parse_degrees,
    parse_integer,
    parse_metres,
)
from vereda.features.imports.parsing.weekdays import parse_weekdays
from vereda.models.import_job import ImportResourceType


@dataclass(frozen=True)
class ImportField:
    name: str
    # Comma-separated headers, in order of preference.
    synonyms: str
    parse_text: Callable[[str], object] = str
    required: bool = False


@dataclass(frozen=True)
class FieldSet:
    # Comma-separated nouns that any header may add, as "store" in "Store name".
    subject_nouns: str
    fields: tuple[ImportField, ...]


def _combine_words(first_words: str, second_words: str) -> str:
    return ", ".join(map(" ".join, product(first_words.split(", "), second_words.split(", "))))


STORE = "store, shop, outlet, branch, tienda, sucursal, establecimiento, pdv, loja, filial"
PRODUCT = "product, item, producto, artículo, produto"
PERSON = (
    "person, user, worker, employee, promoter, persona, usuario, trabajador, empleado, promotor, "
    "vendedor, colaborador, funcionário"
)
NAME = "name, nombre, nome"
CODE = "code, código, cód, clave, id"
# Alone, these head a row number or a house number.
NUMBER = "number, no, número, núm, nro"
STORE_CODE = _combine_words(f"{CODE}, {NUMBER}", STORE)
PERSON_CODE = _combine_words(f"{CODE}, {NUMBER}", PERSON)
EMAIL = "email, email address, mail, correo, correo electrónico"

ACTIVE_FIELD = ImportField("active", "active, activo, activa, ativo, ativa", parse_boolean)

STORE_FIELDS = FieldSet(
    f"{STORE}, customer, cliente",
    (
        ImportField("code", f"{CODE}, {STORE_CODE}", parse_code),
        ImportField(
            "name",
            f"{NAME}, nombre comercial, nome fantasia, {STORE}, punto de venta, ponto de venda",
            required=True,
        ),
        ImportField("chain", "chain, cadena, rede, banner, bandera, bandeira, retailer"),
        ImportField(
            "address",
            "address, street address, dirección, domicilio, endereço, calle y número, street, "
            "calle, vialidad, logradouro, rua",
        ),
        ImportField("city", "city, ciudad, cidade, town, municipio, localidad, comuna"),
        ImportField("lat", "latitude, latitud, lat", parse_degrees),
        ImportField("lng", "longitude, longitud, lng, lon, long", parse_degrees),
        ImportField("radiusM", "radius, radius m, radio, raio", parse_metres),
        ACTIVE_FIELD,
    ),
)

PRODUCT_FIELDS = FieldSet(
    PRODUCT,
    (
        ImportField(
            "sku",
            f"sku, {_combine_words('sku', f'{CODE}, {NUMBER}')}, {CODE}, referencia, ean, upc, "
            "gtin, barcode, código de barras",
            parse_code,
            required=True,
        ),
        ImportField(
            "name", f"{NAME}, {PRODUCT}, description, descripción, descrição", required=True
        ),
        ACTIVE_FIELD,
    ),
)

USER_FIELDS = FieldSet(
    PERSON,
    (
        ImportField("name", f"{NAME}, nombre y apellidos, {PERSON}", required=True),
        ImportField("email", EMAIL, required=True),
        ImportField("role", "role, rol, perfil, função, papel, puesto, cargo", parse_role),
        ImportField("code", f"{CODE}, {PERSON_CODE}, legajo, matrícula", parse_code),
        ImportField("zone", "zone, zona, territory, territorio"),
        ImportField(
            "supervisor",
            f"{_combine_words('supervisor', f'{EMAIL}, {CODE}')}, supervisor, supervisora, "
            "manager, reports to, jefe, gestor",
        ),
        ACTIVE_FIELD,
    ),
)

SCHEDULE_FIELDS = FieldSet(
    f"{PERSON}, visit, visita, route, ruta, rota, date, fecha, data",
    (
        ImportField("user", f"{EMAIL}, {PERSON_CODE}, {PERSON}", required=True),
        ImportField(
            "weekdays",
            "weekdays, weekday, days, day, days of week, day of week, días, día, días de semana, "
            "día de semana",
            parse_weekdays,
            required=True,
        ),
        ImportField("store", f"{STORE_CODE}, {STORE}, punto de venta", required=True),
        ImportField("seq", "order, seq, sequence, orden, secuencia, ordem", parse_integer),
        ImportField(
            "validFrom", "valid from, from, start, vigente desde, válido desde, desde, inicio"
        ),
        ImportField(
            "validTo",
            "valid to, valid until, to, until, end, vigente hasta, válido hasta, hasta, fin, "
            "válido até, até, fim",
        ),
    ),
)

FIELD_SET_BY_RESOURCE_TYPE = {
    ImportResourceType.STORES: STORE_FIELDS,
    ImportResourceType.PRODUCTS: PRODUCT_FIELDS,
    ImportResourceType.USERS: USER_FIELDS,
    ImportResourceType.SCHEDULES: SCHEDULE_FIELDS,
}
