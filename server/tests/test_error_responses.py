import pytest


def test_unknown_route_has_the_error_body(client):
    assert client.get("/missing").json() == {"code": "notFound", "message": "Not Found"}


def test_wrong_method_has_the_error_body(client):
    assert client.delete("/health").json()["code"] == "methodNotAllowed"


def test_validation_error_has_a_code_for_each_field(client):
    response = client.post("/auth/login", json={"email": "erin"})

    assert response.json()["fields"] == {"email": "invalidEmail", "password": "missing"}


def test_validation_error_does_not_echo_the_input(client):
    response = client.post("/auth/login", json={"email": "erin", "password": "secret" * 30})

    assert "secret" not in response.text


@pytest.mark.parametrize(
    "content",
    [
        rb'{"email": "a\u0000@example.com", "password": "x"}',
        rb'{"email": "a@example.com", "password": "\ud800"}',
        b"{",
    ],
)
def test_malformed_body_is_a_validation_error(client, content):
    headers = {"Content-Type": "application/json"}

    assert client.post("/auth/login", content=content, headers=headers).status_code == 422


def test_oversized_body_has_the_error_body(client):
    response = client.post("/auth/login", json={"email": "x" * 70_000})

    assert (response.status_code, response.json()["code"]) == (413, "payloadTooLarge")
