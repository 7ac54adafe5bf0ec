MONTREUIL = {"place": "Stade des Guilands, Montreuil", "lat": 48.8641, "lng": 2.4432}
VINCENNES = {"place": "Stade Léon-Bonvoisin, Vincennes", "lat": 48.8486, "lng": 2.4377}
VILLEURBANNE = {"place": "Stade des Iris, Villeurbanne", "lat": 45.7667, "lng": 4.8803}
SAINT_PIERRE_REUNION = {"place": "Stade Volnay, Saint-Pierre", "lat": -21.3393, "lng": 55.4781}


def build_team_body(ground=MONTREUIL, **fields):
    return {
        "club": "ES Montreuil",
        "name": "U13 A",
        "sport": "football",
        "category": "U13",
        "level": "advanced",
        "region": "ile_de_france",
        "groundAddress": ground["place"],
        "groundLat": ground["lat"],
        "groundLng": ground["lng"],
        **fields,
    }


def create_team(coach, **fields):
    return coach.post("/teams", json=build_team_body(**fields)).raise_for_status().json()


def update_team(coach, team, **fields):
    return coach.put(f"/teams/{team['id']}", json=build_team_body(**fields))


def archive_team(coach, team):
    return coach.post(f"/teams/{team['id']}/archive").raise_for_status()
