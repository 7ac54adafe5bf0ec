import pytest

from amical.search.name_ranking import MAX_MATCHES_PER_STAGE
from tests.factories.coaches import create_coach
from tests.factories.search import create_coach_with_team, search_coach_ids
from tests.factories.teams import VILLEURBANNE, VINCENNES, create_team
from tests.harness import get_field_errors


@pytest.mark.parametrize("target", ["coaches", "teams"])
@pytest.mark.parametrize(
    "query",
    [
        *("ndiaye", "n'diaye", "N’DIAYE", "n diaye", "diaye", "ndiaye fatou", "  Fatou  "),
        *("etoile", "l'hay les roses", "lhay", "L’Haÿ-les-Roses", "ndiaye etoile"),
        *("f", "fa", "éto", "n'di"),
        *("etoille", "ndiay", "fatu"),
    ],
)
def test_query_finds_name_or_club_as_typed(api, target, query):
    coach = create_coach_with_team(api, "Fatou", "N’Diaye", club="Étoile de L’Haÿ-les-Roses")
    create_coach_with_team(api, "Sophie", "Martin", club="US Vincennes")

    assert search_coach_ids(create_coach(api), target, query=query) == [coach.id]


def test_query_with_apostrophe_finds_name_without_one(api):
    coach = create_coach_with_team(api, "Fatou", "Ndiaye")

    assert search_coach_ids(create_coach(api), query="n'diaye") == [coach.id]


@pytest.mark.parametrize("query", ["%", "_", "%%", "_____"])
def test_percent_and_underscore_are_not_wildcards(api, query):
    create_coach_with_team(api)

    assert search_coach_ids(create_coach(api), query=query) == []


def test_club_with_percent_sign_is_found(api):
    coach = create_coach_with_team(api, club="100% Futsal")

    assert search_coach_ids(create_coach(api), query="100%") == [coach.id]


def test_exact_name_precedes_nearer_similar_name(api):
    similar = create_coach_with_team(api, "Hugo", "Martinez", ground=VINCENNES)
    exact = create_coach_with_team(api, "Sophie", "Martin", ground=VILLEURBANNE)

    assert search_coach_ids(create_coach_with_team(api), query="martin") == [exact.id, similar.id]


def test_homonyms_are_sorted_by_distance(api):
    far = create_coach_with_team(api, "Sophie", "Martin", ground=VILLEURBANNE)
    near = create_coach_with_team(api, "Sophie", "Martin", ground=VINCENNES)

    assert search_coach_ids(create_coach_with_team(api), query="martin") == [near.id, far.id]


def test_coach_without_team_is_found_by_name(api):
    coach = create_coach(api, "Sophie", "Martin")

    results = create_coach(api).list_items("/search/coaches", query="martin")

    assert [(result["id"], result["team"]) for result in results] == [(coach.id, None)]


def test_coach_is_listed_once_with_most_similar_team(api):
    coach = create_coach_with_team(api, club="AS Vincent")
    create_team(coach, club="FC Vincennes")

    results = create_coach(api).list_items("/search/coaches", query="vincennes")

    assert [result["team"]["club"] for result in results] == ["FC Vincennes"]


def test_team_is_found_by_new_name_of_its_coach(api):
    coach = create_coach_with_team(api)

    coach.patch("/me", json={"lastName": "Rousseau"})

    assert search_coach_ids(create_coach(api), "teams", query="rousseau") == [coach.id]


def test_query_is_combined_with_filters(api):
    create_coach_with_team(api, sport="football")
    coach = create_coach_with_team(api, sport="futsal")

    assert search_coach_ids(create_coach(api), query="montreuil", sport="futsal") == [coach.id]


def test_query_with_nul_character_is_rejected(api):
    response = create_coach(api).get("/search/teams", params={"query": "a\x00"})

    assert get_field_errors(response) == {"query": "invalid_request"}


@pytest.mark.parametrize("query", ["matrin", "marrin", "mrtin", "matrin sophie"])
def test_typo_in_short_word_finds_name(api, query):
    coach = create_coach_with_team(api, "Sophie", "Martin")

    assert search_coach_ids(create_coach(api), query=query) == [coach.id]


def test_typo_finds_coach_without_team(api):
    coach = create_coach(api, "Sophie", "Martin")

    assert search_coach_ids(create_coach(api), query="matrin") == [coach.id]


def test_name_with_typo_follows_name_that_starts_with_query(api):
    misspelled = create_coach_with_team(api, "Sophie", "Martin")
    prefixed = create_coach_with_team(api, club="US Matringhem")

    assert search_coach_ids(create_coach(api), query="matrin") == [prefixed.id, misspelled.id]


def test_query_with_wrong_word_finds_similar_club(api):
    coach = create_coach_with_team(api, club="US Vincennes")

    assert search_coach_ids(create_coach(api), query="fc vincennes") == [coach.id]


def test_exact_name_is_found_beyond_limit_of_nearer_prefix_matches(api):
    for _ in range(2):
        neighbor = create_coach(api, "Hugo", "Martinez")
        for _ in range(MAX_MATCHES_PER_STAGE // 2):
            create_team(neighbor)
    exact = create_coach_with_team(api, "Sophie", "Martin", ground=VILLEURBANNE)

    assert search_coach_ids(create_coach_with_team(api), "teams", query="martin")[0] == exact.id


@pytest.mark.parametrize(
    ("query", "club", "other_club"),
    [
        ("st denis", "US Saint-Denis", "St-Denis FC"),
        ("saint denis", "US St-Denis", "Saint-Denis FC"),
        ("as bastia", "A.S. Bastia", "ASPTT Bastia"),
        ("F.C. Vincennes", "FC Vincennes", "Futsal Club Vincennes"),
    ],
)
def test_abbreviation_matches_beside_club_spelled_as_query(api, query, club, other_club):
    coach = create_coach_with_team(api, club=club)
    create_coach_with_team(api, club=other_club)

    assert coach.id in search_coach_ids(create_coach(api), query=query)
