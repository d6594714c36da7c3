from datetime import timedelta

import pytest
from sqlalchemy import select, update

from pindesk.models import LinkToken, OtpSession, RateLimitEvent, User, UserSession, UserStatus

CREDENTIAL_MODELS = [LinkToken, OtpSession, RateLimitEvent, UserSession]


@pytest.mark.parametrize("model", CREDENTIAL_MODELS)
def test_current_rows_are_kept(pending_client, run_jobs, database, model):
    run_jobs()

    assert database.scalars(select(model)) != []


@pytest.mark.parametrize("model", CREDENTIAL_MODELS)
def test_expired_rows_are_purged(pending_client, clock, run_jobs, database, model):
    # A user who stayed pending would be purged, and the rows with them.
    database.execute(update(User).values(status=UserStatus.ACTIVE))
    clock.advance(timedelta(days=31))

    run_jobs()

    assert database.scalars(select(model)) == []
