"""Create initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "coaches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column(
            "region",
            sa.Enum(
                "auvergne_rhone_alpes",
                "bourgogne_franche_comte",
                "bretagne",
                "centre_val_de_loire",
                "corse",
                "grand_est",
                "guadeloupe",
                "guyane",
                "hauts_de_france",
                "ile_de_france",
                "la_reunion",
                "martinique",
                "mayotte",
                "normandie",
                "nouvelle_aquitaine",
                "occitanie",
                "pays_de_la_loire",
                "provence_alpes_cote_d_azur",
                name="region",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "language",
            sa.Enum("fr", "en", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("avatar_url", sa.Text(), nullable=True),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("notify_new_coach", sa.Boolean(), nullable=False),
        sa.Column("notify_new_match", sa.Boolean(), nullable=False),
        sa.Column("notify_by_mail", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_coaches")),
        sa.UniqueConstraint("email", name=op.f("uq_coaches_email")),
        sa.UniqueConstraint("push_token", name=op.f("uq_coaches_push_token")),
    )
    op.create_index(op.f("ix_coaches_region"), "coaches", ["region"], unique=False)
    op.create_index(
        op.f("ix_coaches_search_text"),
        "coaches",
        ["search_text"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={"search_text": "gist_trgm_ops(siglen=512)"},
    )
    op.create_index(
        "ix_coaches_words",
        "coaches",
        [sa.literal_column("string_to_array(search_text, ' ')")],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "outbox_jobs",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_jobs")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("hit_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "abuse_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reported_coach_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "subject_type",
            sa.Enum(
                "coach",
                "announcement",
                "conversation",
                name="abusesubjecttype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "harassment",
                "inappropriate_content",
                "fake_profile",
                "child_safety",
                "other",
                name="abusereason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["reported_coach_id"],
            ["coaches.id"],
            name=op.f("fk_abuse_reports_reported_coach_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"],
            ["coaches.id"],
            name=op.f("fk_abuse_reports_reporter_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_abuse_reports")),
        sa.UniqueConstraint(
            "reporter_id", "client_id", name=op.f("uq_abuse_reports_reporter_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_abuse_reports_reported_coach_id"),
        "abuse_reports",
        ["reported_coach_id"],
        unique=False,
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_coaches")),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["coaches.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["coaches.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("first_coach_id", sa.Uuid(), nullable=False),
        sa.Column("second_coach_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "first_coach_id < second_coach_id", name=op.f("ck_conversations_sorted_coaches")
        ),
        sa.ForeignKeyConstraint(
            ["first_coach_id"],
            ["coaches.id"],
            name=op.f("fk_conversations_first_coach_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["second_coach_id"],
            ["coaches.id"],
            name=op.f("fk_conversations_second_coach_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "first_coach_id",
            "second_coach_id",
            name=op.f("uq_conversations_first_coach_id_second_coach_id"),
        ),
    )
    op.create_index(
        op.f("ix_conversations_second_coach_id"), "conversations", ["second_coach_id"], unique=False
    )
    op.create_table(
        "link_tokens",
        sa.Column("nonce_hash", sa.LargeBinary(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["coach_id"], ["coaches.id"], name=op.f("fk_link_tokens_coach_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("nonce_hash", name=op.f("pk_link_tokens")),
    )
    op.create_index(op.f("ix_link_tokens_coach_id"), "link_tokens", ["coach_id"], unique=False)
    op.create_table(
        "matches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "source_type",
            sa.Enum("announcement", "challenge", name="sourcetype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column(
            "sport",
            sa.Enum("football", "futsal", "street", name="sport", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("players_per_side", sa.Integer(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "scheduled",
                "live",
                "paused",
                "ended",
                "confirmed",
                "disputed",
                "cancelled",
                name="matchstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paused_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paused_ms", sa.BigInteger(), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_by", sa.Uuid(), nullable=True),
        sa.Column("home_score", sa.Integer(), nullable=False),
        sa.Column("away_score", sa.Integer(), nullable=False),
        sa.Column(
            "cancelled_by_side",
            sa.Enum("home", "away", name="side", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("cancellation_reason", sa.Text(), nullable=False),
        sa.Column("kickoff_reminder_sent", sa.Boolean(), nullable=False),
        sa.Column("result_reminder_sent", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("kickoff", sa.DateTime(timezone=True), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("time", sa.Time(), nullable=False),
        sa.Column("utc_offset_minutes", sa.Integer(), nullable=False),
        sa.Column("place", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("commune", sa.Text(), nullable=False),
        sa.Column("department_code", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "(state = 'paused') = (paused_at IS NOT NULL)", name=op.f("ck_matches_paused_at_state")
        ),
        sa.CheckConstraint(
            "home_score >= 0 AND away_score >= 0", name=op.f("ck_matches_non_negative_score")
        ),
        sa.ForeignKeyConstraint(
            ["ended_by"], ["coaches.id"], name=op.f("fk_matches_ended_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
        sa.UniqueConstraint(
            "source_id", "source_type", name=op.f("uq_matches_source_id_source_type")
        ),
    )
    op.create_index(op.f("ix_matches_ended_by"), "matches", ["ended_by"], unique=False)
    op.create_index(op.f("ix_matches_state_kickoff"), "matches", ["state", "kickoff"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "coach_joined",
                "alert_matched",
                "message_received",
                "announcement_posted",
                "announcements_grouped",
                "announcement_withdrawn",
                "interest_received",
                "interest_declined",
                "interest_withdrawn",
                "challenge_received",
                "challenge_declined",
                "challenge_withdrawn",
                "reschedule_proposed",
                "match_scheduled",
                "match_rescheduled",
                "match_cancelled",
                "match_reminder",
                "result_requested",
                "result_reminder",
                "result_disputed",
                "result_confirmed",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("actor_name", sa.Text(), nullable=True),
        sa.Column("local_kickoff", sa.DateTime(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pending_push_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("mailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["actor_id"],
            ["coaches.id"],
            name=op.f("fk_notifications_actor_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["coaches.id"],
            name=op.f("fk_notifications_recipient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_index(
        "ix_notifications_pending_push",
        "notifications",
        ["subject_id"],
        unique=False,
        postgresql_where=sa.text("pending_push_count > 0"),
    )
    op.create_index(
        op.f("ix_notifications_recipient_id_created_at_id"),
        "notifications",
        ["recipient_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_notifications_fan_out",
        "notifications",
        ["subject_id", "recipient_id"],
        unique=True,
        postgresql_where=sa.text(
            "kind IN ('coach_joined', 'announcement_posted', 'announcements_grouped')"
        ),
    )
    op.create_index(
        "uq_notifications_unread_group",
        "notifications",
        ["recipient_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'announcements_grouped' AND read_at IS NULL"),
    )
    op.create_index(
        "uq_notifications_unread_message",
        "notifications",
        ["recipient_id", "subject_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'message_received' AND read_at IS NULL"),
    )
    op.create_table(
        "profile_snapshots",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column(
            "coach_region",
            sa.Enum(
                "auvergne_rhone_alpes",
                "bourgogne_franche_comte",
                "bretagne",
                "centre_val_de_loire",
                "corse",
                "grand_est",
                "guadeloupe",
                "guyane",
                "hauts_de_france",
                "ile_de_france",
                "la_reunion",
                "martinique",
                "mayotte",
                "normandie",
                "nouvelle_aquitaine",
                "occitanie",
                "pays_de_la_loire",
                "provence_alpes_cote_d_azur",
                name="region",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("team_id", sa.Uuid(), nullable=True),
        sa.Column(
            "team_region",
            sa.Enum(
                "auvergne_rhone_alpes",
                "bourgogne_franche_comte",
                "bretagne",
                "centre_val_de_loire",
                "corse",
                "grand_est",
                "guadeloupe",
                "guyane",
                "hauts_de_france",
                "ile_de_france",
                "la_reunion",
                "martinique",
                "mayotte",
                "normandie",
                "nouvelle_aquitaine",
                "occitanie",
                "pays_de_la_loire",
                "provence_alpes_cote_d_azur",
                name="region",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "sport",
            sa.Enum("football", "futsal", "street", name="sport", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column(
            "category",
            sa.Enum(
                "U7",
                "U8",
                "U9",
                "U10",
                "U11",
                "U12",
                "U13",
                "U14",
                "U15",
                "U16",
                "U17",
                "U18",
                "U19",
                "senior",
                "veteran",
                name="category",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "level",
            sa.Enum(
                "beginner",
                "intermediate",
                "advanced",
                "elite",
                name="level",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("replaced_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["coach_id"],
            ["coaches.id"],
            name=op.f("fk_profile_snapshots_coach_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profile_snapshots")),
    )
    op.create_index(
        op.f("ix_profile_snapshots_coach_id"), "profile_snapshots", ["coach_id"], unique=False
    )
    op.create_table(
        "search_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target",
            sa.Enum("coaches", "teams", name="searchtarget", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "sport",
            sa.Enum("football", "futsal", "street", name="sport", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column(
            "category",
            sa.Enum(
                "U7",
                "U8",
                "U9",
                "U10",
                "U11",
                "U12",
                "U13",
                "U14",
                "U15",
                "U16",
                "U17",
                "U18",
                "U19",
                "senior",
                "veteran",
                name="category",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "level",
            sa.Enum(
                "beginner",
                "intermediate",
                "advanced",
                "elite",
                name="level",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "region",
            sa.Enum(
                "auvergne_rhone_alpes",
                "bourgogne_franche_comte",
                "bretagne",
                "centre_val_de_loire",
                "corse",
                "grand_est",
                "guadeloupe",
                "guyane",
                "hauts_de_france",
                "ile_de_france",
                "la_reunion",
                "martinique",
                "mayotte",
                "normandie",
                "nouvelle_aquitaine",
                "occitanie",
                "pays_de_la_loire",
                "provence_alpes_cote_d_azur",
                name="region",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["coach_id"], ["coaches.id"], name=op.f("fk_search_alerts_coach_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_search_alerts")),
        sa.UniqueConstraint(
            "coach_id",
            "target",
            "sport",
            "category",
            "level",
            "region",
            name=op.f("uq_search_alerts_coach_id_target_sport_category_level_region"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_table(
        "session_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["coach_id"],
            ["coaches.id"],
            name=op.f("fk_session_tokens_coach_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_session_tokens")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_session_tokens_token_hash")),
    )
    op.create_index(
        op.f("ix_session_tokens_coach_id"), "session_tokens", ["coach_id"], unique=False
    )
    op.create_index(
        op.f("ix_session_tokens_expires_at"), "session_tokens", ["expires_at"], unique=False
    )
    op.create_table(
        "teams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("club", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column(
            "coach_region",
            sa.Enum(
                "auvergne_rhone_alpes",
                "bourgogne_franche_comte",
                "bretagne",
                "centre_val_de_loire",
                "corse",
                "grand_est",
                "guadeloupe",
                "guyane",
                "hauts_de_france",
                "ile_de_france",
                "la_reunion",
                "martinique",
                "mayotte",
                "normandie",
                "nouvelle_aquitaine",
                "occitanie",
                "pays_de_la_loire",
                "provence_alpes_cote_d_azur",
                name="region",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "sport",
            sa.Enum("football", "futsal", "street", name="sport", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "category",
            sa.Enum(
                "U7",
                "U8",
                "U9",
                "U10",
                "U11",
                "U12",
                "U13",
                "U14",
                "U15",
                "U16",
                "U17",
                "U18",
                "U19",
                "senior",
                "veteran",
                name="category",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "level",
            sa.Enum(
                "beginner",
                "intermediate",
                "advanced",
                "elite",
                name="level",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "region",
            sa.Enum(
                "auvergne_rhone_alpes",
                "bourgogne_franche_comte",
                "bretagne",
                "centre_val_de_loire",
                "corse",
                "grand_est",
                "guadeloupe",
                "guyane",
                "hauts_de_france",
                "ile_de_france",
                "la_reunion",
                "martinique",
                "mayotte",
                "normandie",
                "nouvelle_aquitaine",
                "occitanie",
                "pays_de_la_loire",
                "provence_alpes_cote_d_azur",
                name="region",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "kit_color",
            sa.Enum(
                "blue",
                "sky",
                "navy",
                "green",
                "yellow",
                "orange",
                "red",
                "maroon",
                "pink",
                "purple",
                "black",
                "white",
                name="kitcolor",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "gender",
            sa.Enum("men", "women", "mixed", name="gender", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("players_per_side", sa.Integer(), nullable=True),
        sa.Column("division", sa.Text(), nullable=True),
        sa.Column("ground_address", sa.Text(), nullable=False),
        sa.Column("ground_lat", sa.Double(), nullable=False),
        sa.Column("ground_lng", sa.Double(), nullable=False),
        sa.Column("ground_commune", sa.Text(), nullable=False),
        sa.Column("ground_department_code", sa.Text(), nullable=False),
        sa.Column(
            "pref_days",
            postgresql.ARRAY(
                sa.Enum(
                    "monday",
                    "tuesday",
                    "wednesday",
                    "thursday",
                    "friday",
                    "saturday",
                    "sunday",
                    name="weekday",
                    native_enum=False,
                    length=40,
                )
            ),
            nullable=False,
        ),
        sa.Column(
            "pref_side",
            sa.Enum("home", "away", "either", name="sidepreference", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("pref_note", sa.Text(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["coach_id"], ["coaches.id"], name=op.f("fk_teams_coach_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teams")),
        sa.UniqueConstraint("coach_id", "client_id", name=op.f("uq_teams_coach_id_client_id")),
        sa.UniqueConstraint(
            "id", "coach_id", "sport", "category", name=op.f("uq_teams_id_coach_id_sport_category")
        ),
    )
    op.create_index(
        "ix_teams_search",
        "teams",
        [
            sa.literal_column("build_unit_vector(ground_lat, ground_lng)"),
            "search_text",
            "region",
            "coach_region",
            "sport",
            "category",
            "level",
        ],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={"search_text": "gist_trgm_ops(siglen=512)"},
        postgresql_where=sa.text("NOT archived"),
    )
    op.create_index(
        op.f("ix_teams_sport_category_ground_lat_ground_lng_id"),
        "teams",
        ["sport", "category", "ground_lat", "ground_lng", "id"],
        unique=False,
    )
    op.create_index(
        "ix_teams_words",
        "teams",
        [sa.literal_column("string_to_array(search_text, ' ')")],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "alert_matches",
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["alert_id"],
            ["search_alerts.id"],
            name=op.f("fk_alert_matches_alert_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["coach_id"], ["coaches.id"], name=op.f("fk_alert_matches_coach_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("alert_id", "subject_id", name=op.f("pk_alert_matches")),
    )
    op.create_index(op.f("ix_alert_matches_coach_id"), "alert_matches", ["coach_id"], unique=False)
    op.create_table(
        "announcements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column(
            "sport",
            sa.Enum("football", "futsal", "street", name="sport", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "category",
            sa.Enum(
                "U7",
                "U8",
                "U9",
                "U10",
                "U11",
                "U12",
                "U13",
                "U14",
                "U15",
                "U16",
                "U17",
                "U18",
                "U19",
                "senior",
                "veteran",
                name="category",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "side",
            sa.Enum("home", "away", name="side", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "matched",
                "cancelled",
                "expired",
                name="announcementstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("match_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("kickoff", sa.DateTime(timezone=True), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("time", sa.Time(), nullable=False),
        sa.Column("utc_offset_minutes", sa.Integer(), nullable=False),
        sa.Column("place", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("commune", sa.Text(), nullable=False),
        sa.Column("department_code", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["match_id"],
            ["matches.id"],
            name=op.f("fk_announcements_match_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["team_id", "coach_id", "sport", "category"],
            ["teams.id", "teams.coach_id", "teams.sport", "teams.category"],
            name=op.f("fk_announcements_team_id_coach_id_sport_category"),
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_announcements")),
        sa.UniqueConstraint(
            "team_id", "client_id", name=op.f("uq_announcements_team_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_announcements_coach_id_kickoff"),
        "announcements",
        ["coach_id", "kickoff"],
        unique=False,
    )
    op.create_index(op.f("ix_announcements_match_id"), "announcements", ["match_id"], unique=False)
    op.create_index(
        "ix_announcements_recent",
        "announcements",
        ["created_at", "id", "kickoff", "date", "lat", "lng", "coach_id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        "ix_announcements_recent_by_category",
        "announcements",
        ["sport", "category", "created_at", "id", "kickoff", "date", "lat", "lng", "coach_id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        "ix_announcements_soonest",
        "announcements",
        ["kickoff", "id", "created_at", "date", "lat", "lng", "coach_id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        "ix_announcements_soonest_by_category",
        "announcements",
        ["sport", "category", "kickoff", "id", "created_at", "date", "lat", "lng", "coach_id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("from_team_id", sa.Uuid(), nullable=False),
        sa.Column("to_team_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "side",
            sa.Enum("home", "away", name="side", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "cancelled",
                "expired",
                name="challengestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("replaced_match_id", sa.Uuid(), nullable=True),
        sa.Column("match_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("kickoff", sa.DateTime(timezone=True), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("time", sa.Time(), nullable=False),
        sa.Column("utc_offset_minutes", sa.Integer(), nullable=False),
        sa.Column("place", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("commune", sa.Text(), nullable=False),
        sa.Column("department_code", sa.Text(), nullable=False),
        sa.CheckConstraint("from_team_id <> to_team_id", name=op.f("ck_challenges_distinct_teams")),
        sa.ForeignKeyConstraint(
            ["from_team_id"],
            ["teams.id"],
            name=op.f("fk_challenges_from_team_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_challenges_match_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["replaced_match_id"],
            ["matches.id"],
            name=op.f("fk_challenges_replaced_match_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["to_team_id"], ["teams.id"], name=op.f("fk_challenges_to_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challenges")),
        sa.UniqueConstraint(
            "from_team_id", "client_id", name=op.f("uq_challenges_from_team_id_client_id")
        ),
    )
    op.create_index(op.f("ix_challenges_match_id"), "challenges", ["match_id"], unique=False)
    op.create_index(
        op.f("ix_challenges_replaced_match_id"), "challenges", ["replaced_match_id"], unique=False
    )
    op.create_index(op.f("ix_challenges_to_team_id"), "challenges", ["to_team_id"], unique=False)
    op.create_table(
        "match_teams",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column(
            "side",
            sa.Enum("home", "away", name="side", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("team_id", sa.Uuid(), nullable=True),
        sa.Column("coach_id", sa.Uuid(), nullable=True),
        sa.Column("club", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "U7",
                "U8",
                "U9",
                "U10",
                "U11",
                "U12",
                "U13",
                "U14",
                "U15",
                "U16",
                "U17",
                "U18",
                "U19",
                "senior",
                "veteran",
                name="category",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "kit_color",
            sa.Enum(
                "blue",
                "sky",
                "navy",
                "green",
                "yellow",
                "orange",
                "red",
                "maroon",
                "pink",
                "purple",
                "black",
                "white",
                name="kitcolor",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("kickoff", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reported_home_score", sa.Integer(), nullable=True),
        sa.Column("reported_away_score", sa.Integer(), nullable=True),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "outcome",
            sa.Enum("won", "drawn", "lost", name="outcome", native_enum=False, length=40),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["coach_id"], ["coaches.id"], name=op.f("fk_match_teams_coach_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_match_teams_match_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_match_teams_team_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("match_id", "side", name=op.f("pk_match_teams")),
        sa.UniqueConstraint("match_id", "coach_id", name=op.f("uq_match_teams_match_id_coach_id")),
    )
    op.create_index(
        op.f("ix_match_teams_coach_id_kickoff_match_id"),
        "match_teams",
        ["coach_id", "kickoff", "match_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_match_teams_team_id_kickoff"), "match_teams", ["team_id", "kickoff"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["coaches.id"],
            name=op.f("fk_messages_recipient_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["coaches.id"], name=op.f("fk_messages_sender_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id", "created_at", name=op.f("uq_messages_conversation_id_created_at")
        ),
        sa.UniqueConstraint("sender_id", "client_id", name=op.f("uq_messages_sender_id_client_id")),
    )
    op.create_index(
        op.f("ix_messages_recipient_id_read_at_sender_id"),
        "messages",
        ["recipient_id", "read_at", "sender_id"],
        unique=False,
    )
    op.create_table(
        "players",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.CheckConstraint("number BETWEEN 1 AND 99", name=op.f("ck_players_number_range")),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_players_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_players")),
        sa.UniqueConstraint(
            "team_id",
            "number",
            deferrable=True,
            initially="DEFERRED",
            name=op.f("uq_players_team_id_number"),
        ),
    )
    op.create_table(
        "appearances",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_appearances_match_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["player_id"], ["players.id"], name=op.f("fk_appearances_player_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("match_id", "player_id", name=op.f("pk_appearances")),
    )
    op.create_index(op.f("ix_appearances_player_id"), "appearances", ["player_id"], unique=False)
    op.create_table(
        "goals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "side",
            sa.Enum("home", "away", name="side", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "entered_by_side",
            sa.Enum("home", "away", name="side", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("player_id", sa.Uuid(), nullable=True),
        sa.Column("player_number", sa.Integer(), nullable=True),
        sa.Column("own_goal", sa.Boolean(), nullable=False),
        sa.Column("minute", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint("minute BETWEEN 1 AND 120", name=op.f("ck_goals_minute_range")),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_goals_match_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["player_id"], ["players.id"], name=op.f("fk_goals_player_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_goals")),
        sa.UniqueConstraint("match_id", "client_id", name=op.f("uq_goals_match_id_client_id")),
    )
    op.create_index(
        op.f("ix_goals_player_id"),
        "goals",
        ["player_id"],
        unique=False,
        postgresql_where=sa.text("player_id IS NOT NULL"),
    )
    op.create_table(
        "interests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("announcement_id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "cancelled",
                "expired",
                name="intereststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["announcement_id"],
            ["announcements.id"],
            name=op.f("fk_interests_announcement_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_interests_team_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_interests")),
        sa.UniqueConstraint(
            "announcement_id", "team_id", name=op.f("uq_interests_announcement_id_team_id")
        ),
    )
    op.create_index(
        op.f("ix_interests_announcement_id"),
        "interests",
        ["announcement_id"],
        unique=True,
        postgresql_where=sa.text("status = 'accepted'"),
    )
    op.create_index(op.f("ix_interests_coach_id"), "interests", ["coach_id"], unique=False)
    op.create_index(op.f("ix_interests_team_id"), "interests", ["team_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_interests_team_id"), table_name="interests")
    op.drop_index(op.f("ix_interests_coach_id"), table_name="interests")
    op.drop_index(
        op.f("ix_interests_announcement_id"),
        table_name="interests",
        postgresql_where=sa.text("status = 'accepted'"),
    )
    op.drop_table("interests")
    op.drop_index(
        op.f("ix_goals_player_id"),
        table_name="goals",
        postgresql_where=sa.text("player_id IS NOT NULL"),
    )
    op.drop_table("goals")
    op.drop_index(op.f("ix_appearances_player_id"), table_name="appearances")
    op.drop_table("appearances")
    op.drop_table("players")
    op.drop_index(op.f("ix_messages_recipient_id_read_at_sender_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_match_teams_team_id_kickoff"), table_name="match_teams")
    op.drop_index(op.f("ix_match_teams_coach_id_kickoff_match_id"), table_name="match_teams")
    op.drop_table("match_teams")
    op.drop_index(op.f("ix_challenges_to_team_id"), table_name="challenges")
    op.drop_index(op.f("ix_challenges_replaced_match_id"), table_name="challenges")
    op.drop_index(op.f("ix_challenges_match_id"), table_name="challenges")
    op.drop_table("challenges")
    op.drop_index(
        "ix_announcements_soonest_by_category",
        table_name="announcements",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_index(
        "ix_announcements_soonest",
        table_name="announcements",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_index(
        "ix_announcements_recent_by_category",
        table_name="announcements",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_index(
        "ix_announcements_recent",
        table_name="announcements",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_index(op.f("ix_announcements_match_id"), table_name="announcements")
    op.drop_index(op.f("ix_announcements_coach_id_kickoff"), table_name="announcements")
    op.drop_table("announcements")
    op.drop_index(op.f("ix_alert_matches_coach_id"), table_name="alert_matches")
    op.drop_table("alert_matches")
    op.drop_index(
        "ix_teams_words",
        table_name="teams",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(op.f("ix_teams_sport_category_ground_lat_ground_lng_id"), table_name="teams")
    op.drop_index(
        "ix_teams_search",
        table_name="teams",
        postgresql_using="gist",
        postgresql_ops={"search_text": "gist_trgm_ops(siglen=512)"},
        postgresql_where=sa.text("NOT archived"),
    )
    op.drop_table("teams")
    op.drop_index(op.f("ix_session_tokens_expires_at"), table_name="session_tokens")
    op.drop_index(op.f("ix_session_tokens_coach_id"), table_name="session_tokens")
    op.drop_table("session_tokens")
    op.drop_table("search_alerts")
    op.drop_index(op.f("ix_profile_snapshots_coach_id"), table_name="profile_snapshots")
    op.drop_table("profile_snapshots")
    op.drop_index(
        "uq_notifications_unread_message",
        table_name="notifications",
        postgresql_where=sa.text("kind = 'message_received' AND read_at IS NULL"),
    )
    op.drop_index(
        "uq_notifications_unread_group",
        table_name="notifications",
        postgresql_where=sa.text("kind = 'announcements_grouped' AND read_at IS NULL"),
    )
    op.drop_index(
        "uq_notifications_fan_out",
        table_name="notifications",
        postgresql_where=sa.text(
            "kind IN ('coach_joined', 'announcement_posted', 'announcements_grouped')"
        ),
    )
    op.drop_index(op.f("ix_notifications_recipient_id_created_at_id"), table_name="notifications")
    op.drop_index(
        "ix_notifications_pending_push",
        table_name="notifications",
        postgresql_where=sa.text("pending_push_count > 0"),
    )
    op.drop_index(op.f("ix_notifications_created_at"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_actor_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_matches_state_kickoff"), table_name="matches")
    op.drop_index(op.f("ix_matches_ended_by"), table_name="matches")
    op.drop_table("matches")
    op.drop_index(op.f("ix_link_tokens_coach_id"), table_name="link_tokens")
    op.drop_table("link_tokens")
    op.drop_index(op.f("ix_conversations_second_coach_id"), table_name="conversations")
    op.drop_table("conversations")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_abuse_reports_reported_coach_id"), table_name="abuse_reports")
    op.drop_table("abuse_reports")
    op.drop_table("rate_limit_counters")
    op.drop_table("outbox_jobs")
    op.drop_index(
        "ix_coaches_words",
        table_name="coaches",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(
        op.f("ix_coaches_search_text"),
        table_name="coaches",
        postgresql_using="gist",
        postgresql_ops={"search_text": "gist_trgm_ops(siglen=512)"},
    )
    op.drop_index(op.f("ix_coaches_region"), table_name="coaches")
    op.drop_table("coaches")
