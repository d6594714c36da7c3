from functools import partial
from itertools import combinations

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st
from sqlalchemy import select

from pindesk.bookings.conditions import IS_ACTIVE
from pindesk.models import Booking, DeskDayLock
from tests.concurrency import run_concurrently
from tests.defaults import TODAY, TOMORROW
from tests.reliability.generation import SEED, create_settings
from tests.reliability.office import Office, Step

USER_COUNT = 4
DESK_COUNT = 3
SCENARIO_COUNT = 10
STEPS_PER_SCENARIO = 48
# An action is listed once for each share of the steps.
ACTIONS = [
    *[Office.book_desks] * 4,
    *[Office.check_in_booking, Office.reschedule_booking, Office.transfer_booking] * 2,
    *[Office.release_booking, Office.enable_desk] * 2,
    Office.cancel_booking,
    Office.disable_desk,
    Office.advance_clock,
]
HOURS = [
    {"start": f"{start:02}:00", "end": f"{end:02}:00"}
    for start, end in combinations(range(8, 14), 2)
]

steps = st.builds(
    Step,
    user_index=st.sampled_from(range(USER_COUNT)),
    desk_indexes=st.lists(st.sampled_from(range(DESK_COUNT)), min_size=1, max_size=2),
    booking_index=st.sampled_from(range(3)),
    dates=st.sampled_from([[TODAY], [TODAY, TOMORROW]]),
    hours=st.sampled_from(HOURS),
)


def run_batch(office, batch):
    """Run the (action, step) pairs at once, and return the actions whose request succeeded."""
    responses = run_concurrently(*(partial(action, office, step) for action, step in batch))
    assert not any(response and response.is_server_error for response in responses)
    return [
        action
        for (action, _), response in zip(batch, responses, strict=True)
        if response and response.is_success
    ]


def list_overlaps(bookings):
    """Return the pairs that overlap on one desk, or for one user in different groups."""
    return [
        (first.id, second.id)
        for first, second in combinations(bookings, 2)
        if first.date == second.date and first.start < second.end and second.start < first.end
        if first.desk_id == second.desk_id
        or (first.user_id == second.user_id and first.group_id != second.group_id)
    ]


def assert_invariants(database):
    bookings = database.scalars(select(Booking).where(IS_ACTIVE))
    lock_entries = [
        (lock.desk_id, lock.date, booking_id)
        for lock in database.scalars(select(DeskDayLock))
        for booking_id in lock.booking_ids
    ]
    assert list_overlaps(bookings) == []
    assert sorted(lock_entries) == sorted((row.desk_id, row.date, row.id) for row in bookings)


@pytest.fixture
def office(
    database,
    clock,
    run_jobs,
    create_desk,
    create_user,
    create_client,
    admin_client,
    update_settings,
):
    update_settings(check_in_before_min=240)
    users = [create_user(visible_to_colleagues=True) for _ in range(USER_COUNT)]
    return Office(
        database=database,
        clock=clock,
        run_jobs=run_jobs,
        desks=[create_desk() for _ in range(DESK_COUNT)],
        clients_by_user_id={user.id: create_client(user) for user in users},
        admin_client=admin_client,
    )


@pytest.mark.parametrize("concurrency", [1, 4])
def test_active_bookings_never_overlap_and_match_their_locks(office, database, concurrency):
    batch_count = STEPS_PER_SCENARIO // concurrency
    batches = st.lists(
        st.tuples(st.sampled_from(ACTIONS), steps), min_size=concurrency, max_size=concurrency
    )
    successful_actions = set()

    @seed(SEED)
    @create_settings(example_count=SCENARIO_COUNT)
    @given(st.lists(batches, min_size=batch_count, max_size=batch_count))
    def run_scenario(scenario):
        office.reset_state()
        for batch in scenario:
            successful_actions.update(run_batch(office, batch))
            assert_invariants(database)

    run_scenario()

    assert successful_actions == set(ACTIONS) - {Office.advance_clock}
