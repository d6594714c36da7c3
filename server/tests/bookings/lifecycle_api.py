"""Calls to the cancellation and check-in routes."""


def post_cancel(client, *, booking):
    return client.post(f"/bookings/{booking.id}/cancel")


def post_check_in(client, *, booking, qr_token):
    return client.post(f"/bookings/{booking.id}/checkin", json={"qrToken": qr_token})


def post_scan_check_in(client, *, qr_token):
    return client.post("/scan/checkin", json={"qrToken": qr_token})


def get_booking_status(client, *, booking):
    return client.get(f"/bookings/{booking.id}").json()["status"]
