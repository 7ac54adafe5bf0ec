import pytest

from amical.search.profile_changes import EVALUATE_ALERTS_JOB
from tests.factories.coaches import create_coach, insert_block
from tests.factories.notifications import (
    insert_job,
    list_notification_kinds,
    list_notifications,
    sign_up_coach,
)
from tests.factories.search import create_alert, create_coach_with_team
from tests.factories.teams import create_team, update_team

for_each_target = pytest.mark.parametrize("target", ["coaches", "teams"])


def create_alert_owner(api, target="teams", **filters):
    owner = create_coach(api)
    create_alert(owner, target, **filters)
    return owner


def change_category(coach, team, category):
    update_team(coach, team, category=category).raise_for_status()


def test_alert_notification_names_team_and_opens_its_coach(api):
    owner = create_alert_owner(api, sport="football", category="U13", region="ile_de_france")

    coach = create_coach_with_team(api)

    assert [(item["body"], item["path"]) for item in list_notifications(owner)] == [
        ("ES Montreuil U13 A matches your search.", f"/coaches/{coach.id}")
    ]


@for_each_target
@pytest.mark.parametrize(
    "filters", [{"sport": "futsal"}, {"category": "U15"}, {"level": "elite"}, {"region": "corse"}]
)
def test_alert_ignores_team_outside_filter(api, target, filters):
    owner = create_alert_owner(api, target, **filters)

    create_coach_with_team(api)

    assert list_notifications(owner) == []


@for_each_target
def test_alert_fires_once_for_team_that_matches_repeatedly(api, target):
    coach = create_coach(api)
    team = create_team(coach, category="U13")
    owner = create_alert_owner(api, target, category="U14")

    for category in ("U14", "U13", "U14"):
        change_category(coach, team, category)
        api.run_jobs()

    assert list_notification_kinds(owner) == ["alert_matched"]


@for_each_target
def test_alert_never_fires_for_team_that_matched_when_saved(api, target):
    coach = create_coach(api)
    team = create_team(coach, category="U13")
    owner = create_alert_owner(api, target, category="U13")

    for category in ("U14", "U13"):
        api.run_jobs()
        change_category(coach, team, category)

    assert list_notifications(owner) == []


def test_alert_fires_when_team_is_edited_before_job_runs(api):
    owner = create_alert_owner(api, category="U13")
    coach = create_coach(api)

    change_category(coach, create_team(coach), "U13")

    assert list_notification_kinds(owner) == ["alert_matched"]


@pytest.mark.parametrize(("target", "expected_count"), [("teams", 2), ("coaches", 1)])
def test_alert_fires_once_per_item_of_its_target(api, target, expected_count):
    owner = create_alert_owner(api, target, sport="football")

    create_team(create_coach_with_team(api))

    assert len(list_notifications(owner)) == expected_count


def test_team_that_matches_several_alerts_gives_one_notification(api):
    owner = create_alert_owner(api, "teams", sport="football")
    create_alert(owner, "teams", category="U13")
    create_alert(owner, "coaches", category="U13")

    create_coach_with_team(api)

    assert list_notification_kinds(owner) == ["alert_matched"]


def test_alert_fires_when_coach_changes_region(api):
    coach = create_coach(api)
    owner = create_alert_owner(api, "coaches", region="bretagne")

    coach.patch("/me", json={"region": "bretagne"})

    assert list_notification_kinds(owner) == ["alert_matched"]


def test_alert_replaces_new_coach_notification(api):
    owner = create_alert_owner(api, "coaches", region="ile_de_france")

    sign_up_coach(api)

    assert list_notification_kinds(owner) == ["alert_matched"]


def test_alert_for_teams_ignores_new_coach(api):
    owner = create_alert_owner(api, "teams")

    sign_up_coach(api, region="corse")

    assert list_notifications(owner) == []


def test_alert_ignores_own_team(api):
    owner = create_alert_owner(api)

    create_team(owner)

    assert list_notifications(owner) == []


def test_alert_ignores_team_of_blocked_coach(api):
    owner, coach = create_alert_owner(api), create_coach(api)
    insert_block(owner, coach)

    create_team(coach)

    assert list_notifications(owner) == []


def test_repeated_job_notifies_once(api):
    owner = create_alert_owner(api)

    insert_job(api, EVALUATE_ALERTS_JOB, create_coach_with_team(api).id)

    assert list_notification_kinds(owner) == ["alert_matched"]
