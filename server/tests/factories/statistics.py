def replace_lineup(coach, match_id, players):
    body = {"playerIds": [player["id"] for player in players]}
    return coach.put(f"/matches/{match_id}/lineup", json=body)
