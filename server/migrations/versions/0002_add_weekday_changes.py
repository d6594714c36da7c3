"""Add the history of the bookable weekdays"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "weekday_changes",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("previous_weekdays", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.PrimaryKeyConstraint("date", name=op.f("pk_weekday_changes")),
    )


def downgrade() -> None:
    op.drop_table("weekday_changes")
