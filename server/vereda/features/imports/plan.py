"""What an import would write. The preview reports a plan, and the job applies one."""

from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass, field
from typing import Generic, NamedTuple, TypeVar
from uuid import UUID

from vereda.authorization import Caller
from vereda.features.imports.errors import ImportErrorCode, RowError
from vereda.features.imports.parsing.text import shorten_text
from vereda.features.imports.rows import MappedRow, Values
from vereda.features.imports.schemas import (
    MAX_LISTED_ERROR_COUNT,
    ColumnMapping,
    ImportResult,
    ImportRowError,
)
from vereda.geometry import HasPosition
from vereda.models.base import Entity
from vereda.models.user import Language

PROGRESS_INTERVAL_ROW_COUNT = 2000

EntityT = TypeVar("EntityT", bound=Entity)
# Receives the number of rows processed so far.
ProgressCallback = Callable[[int], None]


@dataclass(frozen=True)
class ImportContext:
    caller: Caller
    language: Language
    # The geocoder's matches. None in a preview, which assumes that every address has one.
    position_by_address: Mapping[str, HasPosition | None] | None = None
    report_progress: ProgressCallback = lambda _row_count: None


@dataclass(frozen=True)
class Change(Generic[EntityT]):
    id: UUID
    # None for an entity that the import creates.
    stored: EntityT | None
    # Only the attributes that the file sets. The others keep their stored or default value.
    values: Values

    def get_changed_values(self) -> Values:
        if self.stored is None:
            return self.values
        return {
            name: value
            for name, value in self.values.items()
            if getattr(self.stored, name) != value
        }


class Rejection(NamedTuple):
    row: MappedRow
    code: ImportErrorCode
    message: str
    field_name: str | None


@dataclass
class ImportPlan(Generic[EntityT]):
    report_progress: ProgressCallback
    change_by_id: dict[UUID, Change[EntityT]] = field(default_factory=dict)
    rows_by_id: dict[UUID, list[MappedRow]] = field(default_factory=dict)
    rejections: list[Rejection] = field(default_factory=list)
    created_row_count: int = 0

    def process_rows(
        self, rows: Iterable[MappedRow], process_row: Callable[[MappedRow], None]
    ) -> None:
        """Call `process_row` for each row, and reject those for which it raises `RowError`."""
        for row_index, row in enumerate(rows):
            if row_index % PROGRESS_INTERVAL_ROW_COUNT == 0:
                self.report_progress(row_index)
            try:
                process_row(row)
            except RowError as error:
                self.reject_row(row, error)

    def add_change(self, row: MappedRow, change: Change[EntityT], key_field_name: str) -> None:
        """Record the change of `row`. It may repeat an earlier row, but not differ from it."""
        earlier_change = self.change_by_id.get(change.id)
        if earlier_change is None:
            self.change_by_id[change.id] = change
            self.created_row_count += change.stored is None
        elif not change.values.items() <= earlier_change.values.items():
            raise RowError(
                ImportErrorCode.DUPLICATE_ROW,
                f"row {self.rows_by_id[change.id][0].number} has the same key and other values",
                key_field_name,
            )
        self.rows_by_id.setdefault(change.id, []).append(row)

    def reject_change(self, entity_id: UUID, error: RowError) -> None:
        self.created_row_count -= self.change_by_id.pop(entity_id).stored is None
        for row in self.rows_by_id.pop(entity_id):
            self.reject_row(row, error)

    def reject_row(self, row: MappedRow, error: RowError) -> None:
        # The exception itself is not kept, because its traceback would retain every frame.
        self.rejections.append(Rejection(row, error.code, error.message, error.field_name))

    def build_result(self, row_count: int, mapping: ColumnMapping) -> ImportResult:
        rejections = sorted(self.rejections, key=lambda rejection: rejection.row.number)
        return ImportResult(
            created_count=self.created_row_count,
            updated_count=row_count - self.created_row_count - len(rejections),
            error_count=len(rejections),
            errors=[
                _describe_rejection(rejection, mapping)
                for rejection in rejections[:MAX_LISTED_ERROR_COUNT]
            ],
        )


def _describe_rejection(rejection: Rejection, mapping: ColumnMapping) -> ImportRowError:
    row, code, message, field_name = rejection
    column = mapping.get(field_name) if field_name else None
    value = shorten_text(row.texts[field_name]) if field_name in row.texts else None
    location = ", ".join(filter(None, [f"row {row.number}", field_name]))
    return ImportRowError(
        row=row.number,
        field=field_name,
        column=column,
        value=value,
        code=code,
        message=f"{location}: {message}" + (f" (received {value!r})" if value else ""),
    )
