import importlib
import pkgutil
from types import ModuleType


def import_submodules(package_name: str) -> list[ModuleType]:
    """Import each direct submodule of `package_name`, in alphabetical order."""
    package = importlib.import_module(package_name)
    return [
        importlib.import_module(module.name)
        for module in pkgutil.iter_modules(package.__path__, prefix=f"{package_name}.")
    ]
