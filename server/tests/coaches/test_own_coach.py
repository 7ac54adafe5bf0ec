from tests.factories.coaches import create_coach


def test_update_changes_only_given_fields(api):
    coach = create_coach(api)
    original = coach.get("/me").json()

    coach.patch("/me", json={"lastName": "Martin", "notifyNewCoach": False})

    assert coach.get("/me").json() == original | {"lastName": "Martin", "notifyNewCoach": False}


def test_name_whitespace_is_collapsed(api):
    response = create_coach(api).patch("/me", json={"firstName": " Jean \u00a0\n Marc "})

    assert response.json()["firstName"] == "Jean Marc"
