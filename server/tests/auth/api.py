"""Requests and message parsing shared by the account tests."""

import re

from tests.defaults import PASSWORD

NEW_PASSWORD = "battery-staple-2"


def post_registration(client, **overrides):
    defaults = {
        "name": "Ann Weber",
        "email": "ann@example.com",
        "mobile": "+447700900500",
        "password": PASSWORD,
    }
    return client.post("/auth/register", json=defaults | overrides)


def post_sign_in(client, *, email="erin@example.com", password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def post_code(client, code):
    return client.post("/auth/otp/verify", json={"code": code})


def post_email_token(client, token, **fields):
    return client.post("/auth/email/verify", json={"token": token, **fields})


def post_reset_request(client, email="erin@example.com"):
    return client.post("/auth/forgot", json={"email": email})


def post_reset(client, token, password=NEW_PASSWORD):
    return client.post("/auth/reset", json={"token": token, "password": password})


def get_last_code(sms_sender):
    return re.search(r"\d{6}", sms_sender.messages[-1].text).group()


def get_wrong_code(sms_sender):
    return "111111" if get_last_code(sms_sender) == "000000" else "000000"
