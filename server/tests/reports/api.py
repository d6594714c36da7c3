"""Requests for the week before TODAY, Monday 22 to Sunday 28 February, unless overridden."""

import csv

from tests.defaults import parse_local_time

LAST_WEEK = {"startDate": "2027-02-22", "endDate": "2027-02-28"}
MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY = (f"2027-02-{day}" for day in range(22, 28))
YEAR_START = parse_local_time("2027-01-01 09:00")


def request_report(client, **parameters):
    return client.get("/admin/reports/occupancy", params=LAST_WEEK | parameters)


def get_report(client, **parameters):
    return request_report(client, **parameters).raise_for_status().json()


def request_export(client, **parameters):
    return client.get("/admin/reports/bookings", params=LAST_WEEK | parameters)


def get_export_rows(client, **parameters):
    text = request_export(client, **parameters).content.decode("utf-8-sig")
    return list(csv.DictReader(text.splitlines()))
