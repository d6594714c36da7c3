from datetime import timedelta

from sqlalchemy import select

from pindesk.models import OtpSession, User
from tests.auth.api import get_last_code, get_wrong_code, post_code, post_registration
from tests.bookings.api import get_error
from tests.concurrency import run_concurrently


def get_verification_status(client):
    return client.get("/auth/verification").json()


def put_mobile(client, mobile="+447700900501"):
    return client.put("/auth/mobile", json={"mobile": mobile})


def test_correct_code_alone_leaves_the_account_pending(pending_client, sms_sender):
    user = post_code(pending_client, get_last_code(sms_sender)).json()

    assert (user["mobileVerified"], user["status"]) == (True, "pending")


def test_repeating_the_correct_code_succeeds(pending_client, sms_sender):
    post_code(pending_client, get_last_code(sms_sender))

    assert post_code(pending_client, get_last_code(sms_sender)).status_code == 200


def test_code_is_stored_as_a_sha256_hash(pending_client, database):
    assert len(database.scalar(select(OtpSession.code_hash))) == 64


def test_wrong_codes_count_down_the_attempts(pending_client, sms_sender):
    responses = [post_code(pending_client, get_wrong_code(sms_sender)) for _ in range(3)]

    assert [response.json()["attemptsLeft"] for response in responses] == [2, 1, 0]


def test_correct_code_is_refused_after_three_wrong_ones(pending_client, sms_sender):
    for _ in range(3):
        post_code(pending_client, get_wrong_code(sms_sender))

    response = post_code(pending_client, get_last_code(sms_sender))

    assert get_error(response) == (422, "otpAttemptsExceeded")


def test_concurrent_wrong_codes_get_three_attempts(pending_client, sms_sender):
    responses = run_concurrently(
        *[lambda: post_code(pending_client, get_wrong_code(sms_sender))] * 8
    )

    assert [response.json()["code"] for response in responses].count("wrongOtp") == 3


def test_code_expires_after_five_minutes(pending_client, sms_sender, clock):
    clock.advance(timedelta(minutes=5))

    assert get_error(post_code(pending_client, get_last_code(sms_sender))) == (422, "otpExpired")


def test_status_reports_the_seconds_until_each_resend(pending_client, clock):
    clock.advance(timedelta(seconds=18))

    assert get_verification_status(pending_client) == {
        "otpState": "valid",
        "smsResendAfterSeconds": 42,
        "emailResendAfterSeconds": 42,
    }


def test_resend_within_sixty_seconds_is_refused(pending_client, clock):
    clock.advance(timedelta(seconds=59))

    response = pending_client.post("/auth/otp/resend")

    assert (response.status_code, response.headers["Retry-After"]) == (429, "1")


def test_resent_code_works_after_the_attempts_ran_out(pending_client, sms_sender, clock):
    for _ in range(3):
        post_code(pending_client, get_wrong_code(sms_sender))
    clock.advance(timedelta(seconds=60))

    pending_client.post("/auth/otp/resend")

    assert post_code(pending_client, get_last_code(sms_sender)).status_code == 200


def test_sixth_code_waits_for_the_hour_to_end(pending_client, clock):
    for _ in range(4):
        clock.advance(timedelta(seconds=60))
        pending_client.post("/auth/otp/resend")

    assert pending_client.post("/auth/otp/resend").headers["Retry-After"] == "3360"


def test_one_number_gets_five_codes_an_hour_across_accounts(client):
    for index in range(5):
        post_registration(client, email=f"user{index}@example.com")

    assert post_registration(client).status_code == 429


def test_one_account_gets_five_codes_an_hour_across_numbers(pending_client):
    for index in range(4):
        put_mobile(pending_client, f"+44770090060{index}")

    assert put_mobile(pending_client).status_code == 429


def test_registration_beyond_the_hourly_sms_cap_creates_no_account(
    client, pending_client, config, database
):
    config.sms_hourly_limit = 1

    response = post_registration(client, email="ben@example.com", mobile="+447700900501")

    assert response.status_code == 429
    assert database.scalars(select(User.email)) == ["ann@example.com"]


def test_sms_failure_at_registration_is_reported_in_the_status(client, sms_sender):
    sms_sender.is_failing = True
    client.headers["Authorization"] = f"Bearer {post_registration(client).json()['token']}"

    status = get_verification_status(client)

    assert (status["otpState"], status["smsResendAfterSeconds"]) == ("notSent", 0)


def test_sms_failure_on_resend_is_reported(pending_client, sms_sender, clock):
    clock.advance(timedelta(seconds=60))
    sms_sender.is_failing = True

    assert get_error(pending_client.post("/auth/otp/resend")) == (424, "smsNotSent")


def test_corrected_number_gets_a_code_at_once(pending_client, sms_sender):
    put_mobile(pending_client, "+44 7700 900501")

    assert sms_sender.messages[-1].to == "+447700900501"


def test_correcting_the_number_voids_its_code(pending_client, sms_sender):
    sms_sender.is_failing = True

    put_mobile(pending_client)

    assert get_error(post_code(pending_client, get_last_code(sms_sender))) == (422, "otpExpired")


def test_correcting_the_number_voids_its_verification(pending_client, sms_sender):
    post_code(pending_client, get_last_code(sms_sender))

    assert put_mobile(pending_client).json()["mobileVerified"] is False


def test_active_user_cannot_replace_the_number(employee_client):
    assert get_error(put_mobile(employee_client)) == (409, "alreadyVerified")


def test_verified_number_gets_no_further_code(employee_client):
    assert get_error(employee_client.post("/auth/otp/resend")) == (409, "alreadyVerified")
