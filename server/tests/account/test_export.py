import json

from amical.account.export import EXPORTED_ROWS
from amical.core.database import Base
from tests.factories.coaches import create_coach
from tests.factories.scenarios import RECEIVED_TEXT, SENT_TEXT, create_full_account
from tests.harness import get_error

# These hold only hashes and the state of background jobs.
INTERNAL_TABLE_NAMES = {
    "alert_matches",
    "link_tokens",
    "outbox_jobs",
    "profile_snapshots",
    "rate_limit_counters",
}


def export_data(coach):
    coach.post("/me/export").raise_for_status()
    [attachment] = coach.api.list_mails(coach.email)[-1].attachments
    return json.loads(attachment.content)


def test_every_table_is_exported_or_internal():
    exported_table_names = {model.__tablename__ for model in EXPORTED_ROWS}

    assert Base.metadata.tables.keys() - exported_table_names == INTERNAL_TABLE_NAMES


def test_every_section_holds_rows_of_coach(api):
    document = export_data(create_full_account(api).coach)

    assert [section for section, rows in document.items() if not rows] == []


def test_export_holds_sent_and_received_messages(api):
    document = export_data(create_full_account(api).coach)

    assert [message["text"] for message in document["messages"]] == [SENT_TEXT, RECEIVED_TEXT]


def test_export_holds_playing_time_of_own_players_only(api):
    scenario = create_full_account(api)

    [appearance] = export_data(scenario.coach)["appearances"]

    assert appearance["playerId"] == scenario.team["players"][0]["id"]


def test_export_holds_no_private_data_of_opponent(api):
    scenario = create_full_account(api)

    text = str(export_data(scenario.coach))

    assert scenario.opponent.email not in text
    assert scenario.opponent_team["players"][0]["name"] not in text


def test_export_holds_no_rows_of_unrelated_coaches(api):
    create_full_account(api)

    document = export_data(create_coach(api))

    row_counts = {section: len(rows) for section, rows in document.items() if rows}
    assert row_counts == {"coaches": 1, "sessionTokens": 1}


def test_export_holds_no_hash(api):
    assert "Hash" not in str(export_data(create_coach(api)))


def test_fourth_export_of_day_is_refused(api):
    coach = create_coach(api)
    for _ in range(3):
        coach.post("/me/export").raise_for_status()

    assert get_error(coach.post("/me/export")) == (429, "rate_limited")
