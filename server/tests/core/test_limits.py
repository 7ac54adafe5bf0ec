import pytest

from tests.factories.coaches import create_coach
from tests.factories.teams import build_team_body

TEXT_LIMITS = [("name", 80), ("club", 80), ("groundAddress", 200), ("prefNote", 500)]
# One code point, two UTF-16 code units and four bytes.
CHARACTER = "\U0001f945"


def get_exceeded_limits(response):
    return {error["field"]: error["limit"] for error in response.json()["fieldErrors"]}


@pytest.mark.parametrize(("field", "limit"), TEXT_LIMITS)
def test_text_at_limit_is_accepted(api, field, limit):
    body = build_team_body(**{field: CHARACTER * limit})

    assert create_coach(api).post("/teams", json=body).json()[field] == CHARACTER * limit


@pytest.mark.parametrize(("field", "limit"), TEXT_LIMITS)
def test_text_over_limit_is_rejected_with_field_and_limit(api, field, limit):
    body = build_team_body(**{field: CHARACTER * (limit + 1)})

    assert get_exceeded_limits(create_coach(api).post("/teams", json=body)) == {field: limit}


def test_page_size_over_50_is_rejected(api):
    response = create_coach(api).get("/announcements", params={"limit": 51})

    assert get_exceeded_limits(response) == {"limit": 50}
