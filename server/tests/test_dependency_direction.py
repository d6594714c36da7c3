import re
from pathlib import Path

import pytest

SOURCE_DIRECTORY = Path(__file__).parents[1] / "src" / "pindesk"
# A package may import only those of later layers.
LAYERS = [
    {"colleagues", "desk_preferences", "locations", "reports", "users"},
    {"auth", "bookings"},
    {"mail", "organization", "sms"},
    {"models"},
]
DOMAIN_PACKAGES = set().union(*LAYERS)
# The routers of every layer take their access control from this module.
ACCESS_CONTROL_MODULE = "pindesk.auth.dependencies"


def list_imported_modules(directory):
    source = "\n".join(path.read_text("utf-8") for path in directory.rglob("*.py"))
    return set(re.findall(r"^(?:from|import) ([\w.]+)", source, re.MULTILINE))


@pytest.mark.parametrize(
    ("layer_index", "package"),
    [(index, package) for index, layer in enumerate(LAYERS) for package in sorted(layer)],
)
def test_package_imports_only_lower_layers(layer_index, package):
    forbidden_packages = DOMAIN_PACKAGES.difference({package}, *LAYERS[layer_index + 1 :])

    modules = list_imported_modules(SOURCE_DIRECTORY / package) - {ACCESS_CONTROL_MODULE}

    packages = {module.split(".")[1] for module in modules if module.startswith("pindesk.")}
    assert packages & forbidden_packages == set()


def test_product_imports_no_development_code():
    packages = {module.split(".")[0] for module in list_imported_modules(SOURCE_DIRECTORY)}

    assert packages & {"benchmarks", "dev", "tests"} == set()
