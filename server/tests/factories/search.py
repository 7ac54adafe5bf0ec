from tests.factories.coaches import create_coach
from tests.factories.teams import create_team


def create_coach_with_team(api, first_name="Karim", last_name="Benali", **team_fields):
    """Return a new coach who has one team and shares its region."""
    region = team_fields.get("region", "ile_de_france")
    coach = create_coach(api, first_name, last_name, region=region)
    create_team(coach, **team_fields)
    return coach


def search_coach_ids(viewer, target="coaches", **parameters):
    """Return the id of the coach of each search result."""
    return [item["coach"]["id"] for item in viewer.list_items(f"/search/{target}", **parameters)]


def post_alert(coach, target="teams", **filters):
    return coach.post("/alerts", json={"target": target, **filters})


def create_alert(coach, target="teams", **filters):
    return post_alert(coach, target, **filters).raise_for_status().json()
