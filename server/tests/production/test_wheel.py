"""The wheel in a new virtual environment, without the checkout or any development package."""

import subprocess
import sys
import tomllib
import venv
from importlib.metadata import distributions
from pathlib import Path

import pytest

from tests.auth.api import post_sign_in
from tests.bookings.api import get_statuses
from tests.concurrency import wait_until
from tests.defaults import PASSWORD

SERVER_DIRECTORY = Path(__file__).parents[2]
ADMIN_OPTIONS = (
    "--name=Ada Okafor",
    "--email=ada@example.com",
    "--mobile=+447700900125",
    f"--password={PASSWORD}",
    "--domain=example.com",
    "--timezone=Europe/London",
)


def run_pip(*arguments):
    subprocess.run([sys.executable, "-m", "pip", *arguments, "--no-deps", "--no-index"], check=True)


def list_runtime_package_paths():
    """Return the top-level paths of the installed packages in the lock file's main group."""
    packages = tomllib.loads((SERVER_DIRECTORY / "poetry.lock").read_text())["package"]
    names = [package["name"] for package in packages if "main" in package["groups"]]
    return {
        distribution.locate_file(file.parts[0])
        for name in names
        for distribution in distributions(name=name)
        for file in distribution.files
        if file.parts[0] != ".."
    }


@pytest.fixture
def installed_executable(tmp_path):
    environment_directory = tmp_path / "venv"
    venv.create(environment_directory, symlinks=True)
    run_pip("wheel", SERVER_DIRECTORY, "--no-build-isolation", "--wheel-dir", tmp_path)
    run_pip("--python", environment_directory, "install", *tmp_path.glob("*.whl"))
    # The dependencies are linked, so that the test needs no package index.
    [site_packages] = environment_directory.glob("lib/*/site-packages")
    for path in list_runtime_package_paths():
        (site_packages / path.name).symlink_to(path)
    return environment_directory / "bin" / "pindesk"


@pytest.fixture
def admin_client(installed_executable, empty_database_url, start_server, tmp_path):
    options = {"env": {"DATABASE_URL": empty_database_url}, "cwd": tmp_path}
    subprocess.run([installed_executable, "migrate"], check=True, **options)
    subprocess.run([installed_executable, "create-admin", *ADMIN_OPTIONS], check=True, **options)
    server = start_server(executable=installed_executable, DATABASE_URL=empty_database_url)
    token = post_sign_in(server.create_client(), email="ada@example.com").json()["token"]
    return server.create_client({"Authorization": f"Bearer {token}"})


def create_first_desk(client):
    client.patch("/admin/settings", json={"bookableWeekdays": [1, 2, 3, 4, 5, 6, 7]})
    location = client.post("/admin/locations", json={"name": "HQ", "city": "Leeds"}).json()
    floor = client.post(f"/admin/locations/{location['id']}/floors", json={"name": "1"}).json()
    body = {"label": "A-01", "x": 0.5, "y": 0.5}
    return client.post(f"/admin/floors/{floor['id']}/desks", json=body).json()


def test_installed_wheel_takes_a_booking_on_an_empty_database(
    admin_client, future_dates, smtp_sink
):
    desk = create_first_desk(admin_client)
    body = {"deskIds": [desk["id"]], "dates": future_dates[:1], "start": "09:00", "end": "17:00"}

    response = admin_client.post("/bookings", json=body)
    wait_until(lambda: smtp_sink.messages)

    assert get_statuses(response) == [201]
    # These three need the wheel's data files: email templates, the font and page templates.
    assert "A-01" in smtp_sink.messages[0].text
    assert admin_client.get(f"/admin/desks/{desk['id']}/qr-label").status_code == 200
    assert "<svg" in admin_client.get("/reset-password").text
