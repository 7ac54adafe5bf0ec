from uuid import uuid4

from tests.factories.coaches import create_coach
from tests.factories.matches import create_ended_match, create_match, report_score
from tests.factories.messages import create_coach_pair, send_message_command
from tests.factories.notifications import list_notification_kinds
from tests.factories.scenarios import create_open_items, list_open_item_kinds
from tests.harness import get_error


def block_coach(coach, other_coach):
    coach.put(f"/coaches/{other_coach.id}/block").raise_for_status()


def unblock_coach(coach, other_coach):
    coach.delete(f"/coaches/{other_coach.id}/block").raise_for_status()


def list_blocked_ids(coach, **parameters):
    return [blocked["id"] for blocked in coach.list_items("/me/blocks", **parameters)]


def test_preview_lists_items_shared_by_both_coaches(api):
    scenario = create_open_items(api)

    items = scenario.coach.list_items(f"/coaches/{scenario.opponent.id}/open-items")

    assert {item["id"] for item in items} == {
        scenario.sent_interest_id,
        scenario.received_interest_id,
        scenario.sent_challenge_id,
        scenario.received_challenge_id,
        scenario.match_id,
    }


def test_blocking_cancels_shared_items(api):
    scenario = create_open_items(api)

    block_coach(scenario.coach, scenario.opponent)

    assert list_open_item_kinds(scenario.coach, scenario.team) == ["announcement"]
    assert list_open_item_kinds(scenario.opponent, scenario.opponent_team) == ["announcement"]


def test_blocking_keeps_items_shared_with_others(api):
    scenario = create_open_items(api)

    block_coach(scenario.coach, create_coach(api))

    assert len(list_open_item_kinds(scenario.coach, scenario.team)) == 5


def test_blocked_coach_is_notified_of_cancelled_match(api):
    match = create_match(api)

    block_coach(match.home_coach, match.away_coach)

    assert list_notification_kinds(match.away_coach) == ["match_cancelled"]
    assert len(api.list_mails(match.away_coach.email)) == 1


def test_score_reports_work_after_blocking(api):
    match = create_ended_match(api)
    block_coach(match.home_coach, match.away_coach)

    report_score(match.home_coach, match.id, 2, 0)

    assert report_score(match.away_coach, match.id, 2, 0).json()["state"] == "confirmed"


def test_repeated_block_is_listed_once(api):
    coach, other_coach = create_coach_pair(api)

    block_coach(coach, other_coach)
    block_coach(coach, other_coach)

    assert list_blocked_ids(coach) == [other_coach.id]


def test_blocked_coach_does_not_see_block(api):
    coach, other_coach = create_coach_pair(api)

    block_coach(coach, other_coach)

    assert list_blocked_ids(other_coach) == []


def test_second_page_holds_older_block(api):
    coach, first_blocked = create_coach_pair(api)
    block_coach(coach, first_blocked)
    block_coach(coach, create_coach(api))

    cursor = coach.get("/me/blocks", params={"limit": 1}).json()["nextCursor"]

    assert list_blocked_ids(coach, cursor=cursor) == [first_blocked.id]


def test_unblocking_allows_messages_again(api):
    coach, other_coach = create_coach_pair(api)
    block_coach(coach, other_coach)

    unblock_coach(coach, other_coach)

    assert send_message_command(other_coach, coach)["type"] == "command.accepted"


def test_blocked_coach_cannot_remove_block(api):
    coach, other_coach = create_coach_pair(api)
    block_coach(coach, other_coach)

    unblock_coach(other_coach, coach)

    assert list_blocked_ids(coach) == [other_coach.id]


def test_coach_cannot_block_own_account(api):
    coach = create_coach(api)

    assert get_error(coach.put(f"/coaches/{coach.id}/block")) == (403, "forbidden")


def test_unknown_coach_is_not_found(api):
    assert get_error(create_coach(api).put(f"/coaches/{uuid4()}/block")) == (404, "not_found")
