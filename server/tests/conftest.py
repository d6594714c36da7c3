"""Loads every module of tests/fixtures.

Unless a test changes them: Europe/Berlin, 08:00-18:00, Monday to Friday, the domain example.com,
and a clock frozen at 07:00 on Monday 2027-03-01.
"""

from pkgutil import iter_modules

from tests import fixtures

pytest_plugins = [module.name for module in iter_modules(fixtures.__path__, "tests.fixtures.")]
