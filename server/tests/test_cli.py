"""The `pindesk` command."""

import pytest
from typer.testing import CliRunner

from pindesk import cli
from tests.auth.api import post_sign_in
from tests.defaults import PASSWORD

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
def unmigrated_database(monkeypatch, empty_database_url):
    monkeypatch.setenv("DATABASE_URL", empty_database_url)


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


def test_serve_refuses_to_start_before_migrate(production_environment, empty_database_url):
    result = run_command("serve", env=production_environment | {"DATABASE_URL": empty_database_url})

    assert get_failure(result) == (
        1,
        "The database schema is out of date. Run `pindesk migrate` first.",
    )


def test_serve_refuses_a_trusted_proxy_that_is_not_an_address(production_environment):
    result = run_command("serve", env=production_environment | {"TRUSTED_PROXIES": "*"})

    assert get_failure(result) == (1, "TRUSTED_PROXIES: value is not a valid IPv4 or IPv6 network")
