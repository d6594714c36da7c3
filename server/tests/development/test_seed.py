from sqlalchemy import select

from dev.seed.database import seed_database
from dev.seed.users import load_accounts
from pindesk.models import Booking, User


def test_seeded_accounts_have_past_bookings_and_no_upcoming_ones(database, clock):
    database.run(seed_database, now=clock.now())

    emails = [account.email for account in load_accounts()]
    statuses = database.scalars(select(Booking.status).join(User).where(User.email.in_(emails)))

    assert set(statuses) == {"completed", "noShow", "cancelled"}
