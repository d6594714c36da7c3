def test_settings_hold_the_booking_rules_and_the_server_time(employee_client):
    assert employee_client.get("/settings").json() == {
        "openTime": "08:00",
        "closeTime": "18:00",
        "bookableWeekdays": [1, 2, 3, 4, 5],
        "horizonDays": 14,
        "maxDesksPerBooking": 5,
        "minBookingMinutes": 30,
        "checkInBeforeMin": 15,
        "checkInAfterMin": 30,
        "timezone": "Europe/Berlin",
        "serverTime": "2027-03-01T06:00:00Z",
    }
