"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    # The exclusion constraint on bookings compares a UUID in a GiST index.
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    # Searches by name ignore accents.
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.create_table(
        "locations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_locations")),
    )
    settings_table = op.create_table(
        "organization_settings",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column(
            "allowed_domains", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("open_time", sa.Time(), server_default="08:00", nullable=False),
        sa.Column("close_time", sa.Time(), server_default="18:00", nullable=False),
        sa.Column(
            "bookable_weekdays",
            postgresql.ARRAY(sa.Integer()),
            server_default="{1,2,3,4,5}",
            nullable=False,
        ),
        sa.Column("horizon_days", sa.Integer(), server_default="14", nullable=False),
        sa.Column("max_desks_per_booking", sa.Integer(), server_default="5", nullable=False),
        sa.Column("min_booking_minutes", sa.Integer(), server_default="30", nullable=False),
        sa.Column("check_in_before_min", sa.Integer(), server_default="15", nullable=False),
        sa.Column("check_in_after_min", sa.Integer(), server_default="30", nullable=False),
        sa.Column("timezone", sa.Text(), server_default="UTC", nullable=False),
        sa.Column("retention_days", sa.Integer(), nullable=True),
        sa.CheckConstraint("id = 1", name=op.f("ck_organization_settings_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organization_settings")),
    )
    op.bulk_insert(settings_table, [{"id": 1}])
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_events")),
    )
    op.create_index(
        op.f("ix_rate_limit_events_key_hash_expires_at"),
        "rate_limit_events",
        ["key_hash", "expires_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("mobile", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("email_verified", sa.Boolean(), nullable=False),
        sa.Column("mobile_verified", sa.Boolean(), nullable=False),
        sa.Column(
            "role", sa.Enum("employee", "admin", name="user_role", length=None), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum("pending", "active", "disabled", name="user_status", length=None),
            nullable=False,
        ),
        sa.Column("visible_to_colleagues", sa.Boolean(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "email_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("booking_group_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "register",
                "reset",
                "accountChanged",
                "booked",
                "cancelled",
                "checkedIn",
                "noShow",
                "rescheduled",
                "transferred",
                name="email_type",
                length=None,
            ),
            nullable=False,
        ),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("template", sa.Text(), nullable=False),
        sa.Column("context", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "calendar", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("secret", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("queued", "sent", "failed", name="email_status", length=None),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_email_logs_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_logs")),
    )
    op.create_index(op.f("ix_email_logs_created_at"), "email_logs", ["created_at"], unique=False)
    op.create_index(
        "ix_email_logs_pending",
        "email_logs",
        [sa.literal_column("(secret IS NULL)"), "sequence_number"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_email_logs_user_id"), "email_logs", ["user_id"], unique=False)
    op.create_table(
        "favorite_colleagues",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("colleague_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["colleague_id"],
            ["users.id"],
            name=op.f("fk_favorite_colleagues_colleague_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_favorite_colleagues_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "colleague_id", name=op.f("pk_favorite_colleagues")),
    )
    op.create_index(
        op.f("ix_favorite_colleagues_colleague_id"),
        "favorite_colleagues",
        ["colleague_id"],
        unique=False,
    )
    op.create_table(
        "floors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("plan_hash", sa.Text(), nullable=True),
        sa.Column("plan_width", sa.Integer(), nullable=True),
        sa.Column("plan_height", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_floors_location_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_floors")),
    )
    op.create_index(op.f("ix_floors_location_id"), "floors", ["location_id"], unique=False)
    op.create_table(
        "link_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("emailVerification", "passwordReset", name="link_purpose", length=None),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_link_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_link_tokens")),
    )
    op.create_index(op.f("ix_link_tokens_user_id"), "link_tokens", ["user_id"], unique=False)
    op.create_table(
        "location_closures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_location_closures_location_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_location_closures")),
        sa.UniqueConstraint(
            "location_id", "date", name=op.f("uq_location_closures_location_id_date")
        ),
    )
    op.create_table(
        "otp_sessions",
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("mobile", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempts", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_otp_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("request_id", name=op.f("pk_otp_sessions")),
        sa.UniqueConstraint("user_id", name=op.f("uq_otp_sessions_user_id")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_user_sessions_token_hash")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "desks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("floor_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("x", sa.Double(), nullable=False),
        sa.Column("y", sa.Double(), nullable=False),
        sa.Column("qr_token", sa.Text(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column(
            "amenities",
            postgresql.ARRAY(
                sa.Enum(
                    "monitor",
                    "dualMonitor",
                    "standingDesk",
                    "dockingStation",
                    "window",
                    "quietZone",
                    "accessible",
                    name="amenity",
                    native_enum=False,
                    length=None,
                ),
                dimensions=1,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["floor_id"], ["floors.id"], name=op.f("fk_desks_floor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_desks")),
        sa.UniqueConstraint("qr_token", name=op.f("uq_desks_qr_token")),
    )
    op.create_index(op.f("ix_desks_floor_id"), "desks", ["floor_id"], unique=False)
    op.create_index(
        "uq_desks_floor_id_label",
        "desks",
        ["floor_id", sa.literal_column("lower(label)")],
        unique=True,
        postgresql_where=sa.text("archived_at IS NULL"),
    )
    op.create_table(
        "plan_images",
        sa.Column("floor_id", sa.Uuid(), nullable=False),
        sa.Column("media_type", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("thumbnail", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["floor_id"], ["floors.id"], name=op.f("fk_plan_images_floor_id")),
        sa.PrimaryKeyConstraint("floor_id", name=op.f("pk_plan_images")),
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("desk_id", sa.Uuid(), nullable=False),
        sa.Column("floor_id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start", sa.Time(), nullable=False),
        sa.Column("end", sa.Time(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "booked",
                "checkedIn",
                "cancelled",
                "noShow",
                "completed",
                name="booking_status",
                length=None,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("released_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "cancellation_reason",
            sa.Enum(
                "userRequest",
                "adminRequest",
                "deskDisabled",
                "locationClosed",
                "userDisabled",
                "userDeleted",
                name="cancellation_reason",
                length=None,
            ),
            nullable=True,
        ),
        sa.Column("cancellation_note", sa.Text(), nullable=True),
        sa.Column("calendar_sequence", sa.Integer(), server_default="0", nullable=False),
        sa.Column("confirmation_email_id", sa.Uuid(), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("desk_id"), "="),
            (sa.text('tsrange(date + start, date + "end")'), "&&"),
            where=sa.text("status IN ('booked', 'checkedIn')"),
            using="gist",
            name="ex_bookings_overlap",
        ),
        sa.CheckConstraint('start < "end"', name=op.f("ck_bookings_start_before_end")),
        sa.ForeignKeyConstraint(["desk_id"], ["desks.id"], name=op.f("fk_bookings_desk_id")),
        sa.ForeignKeyConstraint(["floor_id"], ["floors.id"], name=op.f("fk_bookings_floor_id")),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_bookings_location_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_bookings_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
    )
    op.create_index(
        "ix_bookings_active_desk",
        "bookings",
        ["desk_id", "date"],
        unique=False,
        postgresql_where=sa.text("status IN ('booked', 'checkedIn')"),
    )
    op.create_index(
        "ix_bookings_active_floor",
        "bookings",
        ["floor_id", "date"],
        unique=False,
        postgresql_where=sa.text("status IN ('booked', 'checkedIn')"),
    )
    op.create_index(
        "ix_bookings_active_user",
        "bookings",
        ["user_id", "date"],
        unique=False,
        postgresql_where=sa.text("status IN ('booked', 'checkedIn')"),
    )
    op.create_index(
        op.f("ix_bookings_date_desk_id"),
        "bookings",
        ["date", "desk_id"],
        postgresql_include=["status", "location_id", "floor_id"],
    )
    op.create_index(
        op.f("ix_bookings_date_floor_id"), "bookings", ["date", "floor_id"], unique=False
    )
    op.create_index(op.f("ix_bookings_group_id"), "bookings", ["group_id"], unique=False)
    op.create_index(op.f("ix_bookings_user_id_date"), "bookings", ["user_id", "date"], unique=False)
    op.create_table(
        "desk_day_locks",
        sa.Column("desk_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("booking_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.ForeignKeyConstraint(["desk_id"], ["desks.id"], name=op.f("fk_desk_day_locks_desk_id")),
        sa.PrimaryKeyConstraint("desk_id", "date", name=op.f("pk_desk_day_locks")),
    )
    op.create_table(
        "favorite_desks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("desk_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["desk_id"], ["desks.id"], name=op.f("fk_favorite_desks_desk_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_favorite_desks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "desk_id", name=op.f("pk_favorite_desks")),
    )
    op.create_table(
        "weekday_changes",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("previous_weekdays", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.PrimaryKeyConstraint("date", name=op.f("pk_weekday_changes")),
    )


def downgrade() -> None:
    op.drop_table("weekday_changes")
    op.drop_table("favorite_desks")
    op.drop_table("desk_day_locks")
    op.drop_table("bookings")
    op.drop_table("plan_images")
    op.drop_table("desks")
    op.drop_table("user_sessions")
    op.drop_table("otp_sessions")
    op.drop_table("location_closures")
    op.drop_table("link_tokens")
    op.drop_table("floors")
    op.drop_table("favorite_colleagues")
    op.drop_table("email_logs")
    op.drop_table("users")
    op.drop_table("rate_limit_events")
    op.drop_table("organization_settings")
    op.drop_table("locations")
    sa.Enum(name="booking_status").drop(op.get_bind())
    sa.Enum(name="cancellation_reason").drop(op.get_bind())
    sa.Enum(name="email_status").drop(op.get_bind())
    sa.Enum(name="email_type").drop(op.get_bind())
    sa.Enum(name="link_purpose").drop(op.get_bind())
    sa.Enum(name="user_role").drop(op.get_bind())
    sa.Enum(name="user_status").drop(op.get_bind())
