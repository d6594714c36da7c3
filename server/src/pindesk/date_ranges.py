"""Ranges of calendar dates. Both ends are inclusive."""

from datetime import date, timedelta


def count_days(start_date: date, end_date: date) -> int:
    return (end_date - start_date).days + 1


def list_dates(start_date: date, end_date: date) -> list[date]:
    return [start_date + timedelta(days=index) for index in range(count_days(start_date, end_date))]
