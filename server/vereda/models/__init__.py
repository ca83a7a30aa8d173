"""SQLAlchemy models, one module per aggregate."""

from importlib import import_module
from pkgutil import iter_modules


def import_all_models() -> None:
    """Register every table in `Base.metadata`, so that foreign keys resolve by name."""
    for module in iter_modules(__path__):
        import_module(f"{__name__}.{module.name}")
