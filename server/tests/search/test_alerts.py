from amical.teams.models import Category
from tests.factories.coaches import create_coach
from tests.factories.search import create_alert, post_alert
from tests.harness import get_error


def test_alerts_are_listed_newest_first(api):
    coach = create_coach(api)

    first = create_alert(coach, "teams", sport="futsal")
    second = create_alert(coach, "coaches", sport="futsal")

    assert coach.list_items("/alerts") == [second, first]


def test_duplicate_alert_returns_saved_one(api):
    coach = create_coach(api)
    create_alert(coach, category="U13")

    duplicate = create_alert(coach, category="U13")

    assert coach.list_items("/alerts") == [duplicate]


def test_alert_past_limit_is_rejected(api):
    coach = create_coach(api)
    for category in Category:
        create_alert(coach, "teams", category=category)
        create_alert(coach, "coaches", category=category)

    assert get_error(post_alert(coach)) == (409, "alert_limit_reached")


def test_deleted_alert_is_not_listed(api):
    coach = create_coach(api)

    coach.delete(f"/alerts/{create_alert(coach)['id']}")

    assert coach.list_items("/alerts") == []


def test_list_excludes_alerts_of_other_coaches(api):
    create_alert(create_coach(api))

    assert create_coach(api).list_items("/alerts") == []


def test_alert_of_other_coach_cannot_be_deleted(api):
    alert = create_alert(create_coach(api))

    assert get_error(create_coach(api).delete(f"/alerts/{alert['id']}")) == (404, "not_found")
