"""SQLModel tables. Importing this package registers all of them, so foreign keys resolve."""

from importlib import import_module
from pkgutil import iter_modules

for module_info in iter_modules(__path__):
    import_module(f"{__name__}.{module_info.name}")
