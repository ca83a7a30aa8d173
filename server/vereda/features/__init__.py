"""One package per feature. The application factory loads each `views` and `tasks` module."""

from importlib import import_module
from importlib.util import find_spec
from pkgutil import iter_modules
from types import ModuleType


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import `module_name` from every feature package that has it."""
    qualified_names = [
        f"{__name__}.{feature.name}.{module_name}" for feature in iter_modules(__path__)
    ]
    return [import_module(name) for name in qualified_names if find_spec(name)]
