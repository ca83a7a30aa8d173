"""Files for an admin to fill in: a header and example rows, which import in the order listed."""

import csv
import io
from dataclasses import dataclass

from openpyxl import Workbook
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter

from vereda.features.exports.schemas import ExportFormat
from vereda.features.exports.writers import FILE_FORMATS
from vereda.models.import_job import ImportResourceType
from vereda.models.user import Language

COLUMN_WIDTH = 26
# Not formatted as text: Excel knows the user's order of day and month, and the server does not.
DATE_HEADERS = {"Valid from", "Valid to", "Vigente desde", "Vigente hasta"}

# The title, which names the file and the worksheet, and rows with cells separated by "|"
TEMPLATES: dict[tuple[ImportResourceType, Language], tuple[str, list[str]]] = {
    (ImportResourceType.STORES, Language.ENGLISH): (
        "Stores",
        [
            "Code|Name|Chain|Address|City|Latitude|Longitude|Radius (m)|Active",
            "EX-001|Example Centro|Example|Madero 20|Mexico City|19.4339|-99.1386|150|yes",
            "EX-002|Example Roma|Example|Durango 200|Mexico City|19.4194|-99.1663|100|yes",
        ],
    ),
    (ImportResourceType.STORES, Language.SPANISH): (
        "Tiendas",
        [
            "Código|Nombre|Cadena|Dirección|Ciudad|Latitud|Longitud|Radio (m)|Activa",
            "EJ-001|Ejemplo Centro|Ejemplo|Madero 20|Ciudad de México|19.4339|-99.1386|150|sí",
            "EJ-002|Ejemplo Roma|Ejemplo|Durango 200|Ciudad de México|19.4194|-99.1663|100|sí",
        ],
    ),
    (ImportResourceType.PRODUCTS, Language.ENGLISH): (
        "Products",
        ["SKU|Name|Active", "EX-600|Example cola 600 ml|yes", "EX-1000|Example water 1 L|yes"],
    ),
    (ImportResourceType.PRODUCTS, Language.SPANISH): (
        "Productos",
        ["SKU|Nombre|Activo", "EJ-600|Ejemplo cola 600 ml|sí", "EJ-1000|Ejemplo agua 1 L|sí"],
    ),
    (ImportResourceType.USERS, Language.ENGLISH): (
        "Users",
        [
            "Name|E-mail|Role|Employee code|Zone|Supervisor|Active",
            "Ana López|ana.lopez@example.com|supervisor|EX-01|||yes",
            "Luis Pérez|luis.perez@example.com|worker|EX-02||ana.lopez@example.com|yes",
        ],
    ),
    (ImportResourceType.USERS, Language.SPANISH): (
        "Usuarios",
        [
            "Nombre|Correo electrónico|Rol|Código de empleado|Zona|Supervisor|Activo",
            "Ana López|ana.lopez@example.com|supervisor|EJ-01|||sí",
            "Luis Pérez|luis.perez@example.com|promotor|EJ-02||ana.lopez@example.com|sí",
        ],
    ),
    (ImportResourceType.SCHEDULES, Language.ENGLISH): (
        "Schedules",
        [
            "Person|Weekdays|Store|Order|Valid from|Valid to",
            "luis.perez@example.com|Mon to Fri|EX-001|1|2026-01-19|",
            "luis.perez@example.com|Mon, Thu|EX-002|2|2026-01-19|",
        ],
    ),
    (ImportResourceType.SCHEDULES, Language.SPANISH): (
        "Rutas",
        [
            "Persona|Días|Tienda|Orden|Vigente desde|Vigente hasta",
            "luis.perez@example.com|lun a vie|EJ-001|1|2026-01-19|",
            "luis.perez@example.com|lun, jue|EJ-002|2|2026-01-19|",
        ],
    ),
}


@dataclass(frozen=True)
class TemplateFile:
    name: str
    content_type: str
    content: bytes


def build_template(
    resource_type: ImportResourceType, file_format: ExportFormat, language: Language
) -> TemplateFile:
    title, lines = TEMPLATES[resource_type, language]
    rows = [line.split("|") for line in lines]
    is_csv = file_format is ExportFormat.CSV
    return TemplateFile(
        name=f"{title.lower()}.{file_format}",
        content_type=FILE_FORMATS[file_format].content_type,
        content=_write_csv(rows) if is_csv else _write_xlsx(title, rows),
    )


def _write_csv(rows: list[list[str]]) -> bytes:
    output = io.StringIO()
    csv.writer(output).writerows(rows)
    # Excel recognises UTF-8 only by its byte order mark.
    return output.getvalue().encode("utf-8-sig")


def _write_xlsx(title: str, rows: list[list[str]]) -> bytes:
    """Format the columns as text, so that Excel keeps leading zeros and long barcodes."""
    workbook = Workbook()
    worksheet = workbook.worksheets[0]
    worksheet.title = title
    worksheet.freeze_panes = "A2"
    for row in rows:
        worksheet.append([text or None for text in row])
    for column_number, cells in enumerate(worksheet.columns, start=1):
        dimension = worksheet.column_dimensions[get_column_letter(column_number)]
        dimension.width = COLUMN_WIDTH
        cells[0].font = Font(bold=True)
        if cells[0].value not in DATE_HEADERS:
            for styled_object in (dimension, *cells):
                styled_object.number_format = FORMAT_TEXT
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
