from tests.auth.api import NEW_PASSWORD, post_reset, post_sign_in
from tests.bookings.api import get_error
from tests.defaults import PASSWORD


def put_password(client, *, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.put("/auth/password", json=body)


def test_new_password_signs_in(client, employee_client):
    put_password(employee_client)

    assert post_sign_in(client, password=NEW_PASSWORD).status_code == 200


def test_only_the_current_session_survives(employee_client, create_client, employee):
    other_client = create_client(employee)

    put_password(employee_client)

    assert employee_client.get("/me").status_code == 200
    assert other_client.get("/me").status_code == 401


def test_wrong_current_password_is_a_422_at_its_field(employee_client):
    response = put_password(employee_client, current_password="wrong-password-1")

    assert response.status_code == 422
    assert response.json()["fields"] == {"currentPassword": "wrongPassword"}


def test_wrong_current_passwords_are_rate_limited(employee_client):
    for _ in range(10):
        put_password(employee_client, current_password="wrong-password-1")

    assert put_password(employee_client).status_code == 429


def test_weak_new_password_is_refused(employee_client):
    response = put_password(employee_client, new_password="letters-only")

    assert response.json()["fields"] == {"newPassword": "weakPassword"}


def test_update_voids_an_earlier_reset_link(client, employee_client, reset_token):
    put_password(employee_client)

    assert get_error(post_reset(client, reset_token)) == (422, "linkInvalid")


def test_update_is_confirmed_by_email(employee_client, run_jobs, smtp_sink):
    put_password(employee_client)
    run_jobs()

    assert [email.subject for email in smtp_sink.messages] == ["Your Pindesk password was changed"]
