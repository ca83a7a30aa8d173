"""One importer per resource type."""

from collections.abc import Callable, Sequence
from typing import Any, Protocol

from vereda.features.imports.plan import ImportContext, ImportPlan
from vereda.features.imports.resources.products import ProductImporter
from vereda.features.imports.resources.schedules import ScheduleImporter
from vereda.features.imports.resources.stores import StoreImporter
from vereda.features.imports.resources.users import UserImporter
from vereda.features.imports.rows import MappedRow
from vereda.models.import_job import ImportResourceType


class Importer(Protocol):
    """Imports one file. The constructor loads the stored entities that rows are matched with."""

    plan: ImportPlan[Any]

    def plan_rows(self, rows: Sequence[MappedRow]) -> None:
        """Fill `plan` without writing anything."""

    def apply_plan(self) -> None:
        """Write the changes of `plan`."""


IMPORTER_BY_RESOURCE_TYPE: dict[ImportResourceType, Callable[[ImportContext], Importer]] = {
    ImportResourceType.STORES: StoreImporter,
    ImportResourceType.PRODUCTS: ProductImporter,
    ImportResourceType.USERS: UserImporter,
    ImportResourceType.SCHEDULES: ScheduleImporter,
}
