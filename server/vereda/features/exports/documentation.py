"""The OpenAPI description of a spreadsheet download."""

from typing import Any

from vereda.features.exports.writers import FILE_FORMATS

# Extends `application/octet-stream`, by which client generators recognize a download.
SPREADSHEET_RESPONSES: dict[int | str, Any] = {
    200: {
        "content": {
            file_format.content_type: {"schema": {"type": "string", "format": "binary"}}
            for file_format in FILE_FORMATS.values()
        }
    }
}
