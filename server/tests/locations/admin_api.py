"""Calls to the routes for locations, floors and desks."""


def post_desk(client, *, floor, **overrides):
    body = {"label": "B-01", "x": 0.25, "y": 0.75} | overrides
    return client.post(f"/admin/floors/{floor.id}/desks", json=body)


def post_desk_batch(client, *, floor, labels):
    desks = [{"label": label, "x": 0.5, "y": 0.5} for label in labels]
    return client.post(f"/admin/floors/{floor.id}/desks/batch-create", json={"desks": desks})


def patch_desk(client, *, desk, **changes):
    return client.patch(f"/admin/desks/{desk.id}", json=changes)


def list_desk_labels(client, *, floor):
    return [desk["label"] for desk in client.get(f"/admin/floors/{floor.id}/desks").json()]


def list_floors(client):
    """Return the floors of the only location."""
    [location] = client.get("/admin/locations").json()
    return location["floors"]
