"""The `pindesk` command, from an empty database to a running production server."""

import subprocess
import sys
from pathlib import Path

import httpx2
import pytest
from typer.testing import CliRunner

from dev.databases import create_temporary_database
from dev.ports import LOOPBACK_HOST, find_free_port
from pindesk import cli
from tests.auth.api import post_registration, post_sign_in
from tests.defaults import PASSWORD, PUBLIC_URL

FIRST_RUN_OPTIONS = ("--domain", "@Example.org", "--timezone", "Europe/London")


def run_command(*arguments, **options):
    return CliRunner().invoke(cli.app, arguments, catch_exceptions=False, **options)


def run_create_admin(*options):
    answers = ["Ada Okafor", "ada@example.org", "+44 7700 900125", PASSWORD, PASSWORD]
    return run_command("create-admin", *options, input="\n".join(answers))


def get_failure(result):
    return result.exit_code, result.output.splitlines()[-1]


@pytest.fixture
def fresh_database(monkeypatch, database_url, update_settings):
    monkeypatch.setenv("DATABASE_URL", database_url)
    update_settings(allowed_domains=[], timezone="UTC")


@pytest.fixture
def unmigrated_database(monkeypatch):
    with create_temporary_database(migrate=False) as url:
        monkeypatch.setenv("DATABASE_URL", url)
        yield


@pytest.fixture
def production_environment(database, database_url, smtp_sink, sms_gateway):
    return {
        "API_PORT": str(find_free_port()),
        "DATABASE_URL": database_url,
        "DATABASE_POOL_SIZE": "2",
        "PUBLIC_URL": PUBLIC_URL,
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(smtp_sink.port),
        "SMTP_SECURITY": "plain",
        "SMTP_SENDER": "Pindesk <pindesk@example.com>",
        "SMS_GATEWAY_URL": sms_gateway.url,
        "SMS_GATEWAY_TOKEN": "gateway-token",
    }


@pytest.fixture
def server_process(production_environment):
    with subprocess.Popen(
        [sys.executable, Path(sys.executable).with_name("pindesk"), "serve"],
        env=production_environment,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        assert any("Uvicorn running" in line for line in process.stdout)
        yield process
        process.terminate()


@pytest.fixture
def production_client(server_process, production_environment):
    base_url = f"http://{LOOPBACK_HOST}:{production_environment['API_PORT']}"
    with httpx2.Client(base_url=base_url, timeout=30, trust_env=False) as client:
        yield client


def test_migrate_prepares_an_empty_database_for_create_admin(unmigrated_database):
    run_command("migrate")

    assert run_create_admin(*FIRST_RUN_OPTIONS).exit_code == 0


def test_create_admin_before_migrate_names_the_missing_step(unmigrated_database):
    result = run_create_admin(*FIRST_RUN_OPTIONS)

    assert get_failure(result) == (1, "The database has no schema. Run `pindesk migrate` first.")


def test_missing_database_is_reported(database_url):
    result = run_command("migrate", env={"DATABASE_URL": f"{database_url}_missing"})

    assert result.output.startswith("Cannot use the database at DATABASE_URL")


def test_first_administrator_signs_in_to_a_configured_organization(fresh_database, client):
    run_create_admin(*FIRST_RUN_OPTIONS)
    token = post_sign_in(client, email="ada@example.org").json()["token"]

    settings = client.get("/admin/settings", headers={"Authorization": f"Bearer {token}"}).json()

    assert (settings["allowedDomains"], settings["timezone"]) == (["example.org"], "Europe/London")


def test_second_administrator_needs_no_domain_or_timezone(fresh_database):
    run_create_admin(*FIRST_RUN_OPTIONS)

    options = ("--name", "Ben", "--email", "ben@example.org", "--mobile", "+447700900126")
    result = run_command("create-admin", *options, env={"ADMIN_PASSWORD": PASSWORD})

    assert result.output == "Created the administrator ben@example.org.\n"


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        ((), "the first administrator needs --domain and --timezone"),
        (("--domain", "no domain"), "--domain: value is not an email domain"),
        (
            ("--domain", "example.org", "--timezone", "London"),
            "timezone is not UTC or a known Region/City name",
        ),
    ],
)
def test_create_admin_names_the_invalid_option(fresh_database, options, expected_message):
    assert get_failure(run_create_admin(*options)) == (1, expected_message)


def test_create_admin_refuses_an_existing_email(fresh_database):
    run_create_admin(*FIRST_RUN_OPTIONS)

    assert get_failure(run_create_admin()) == (1, "email belongs to an existing account")


@pytest.mark.parametrize("name", ["DATABASE_URL", "PUBLIC_URL", "SMTP_HOST", "SMS_GATEWAY_URL"])
def test_serve_refuses_to_start_without_a_required_setting(production_environment, name):
    result = run_command("serve", env=production_environment | {name: None})

    assert get_failure(result) == (1, f"{name}: Field required")


def test_production_server_sends_codes_through_the_gateway(production_client, sms_gateway):
    post_registration(production_client)

    assert [body["to"] for _, body in sms_gateway.requests] == ["+447700900500"]


def test_production_server_logs_no_link_token(production_client, server_process):
    production_client.get("/reset-password?token=secret-link-token")

    server_process.terminate()

    assert "secret-link-token" not in server_process.stdout.read()
