import pytest
from hypothesis import given
from hypothesis import strategies as st

from amical.places.communes import load_communes
from amical.places.regions import Region
from amical.places.search import search_places


def search_first_result(query, region=None):
    return search_places(query, region)[0]


def search_first_label(query, region=None):
    commune = search_first_result(query, region).commune
    return f"{commune.name} ({commune.department_code})"


def test_full_address_finds_its_commune():
    query = "Stade Jean Bouin, 5 av. de Verdun, 92130 Issy les Moulineaux"

    assert search_first_label(query) == "Issy-les-Moulineaux (92)"


@pytest.mark.parametrize("query", ["l'hay les roses", "L’HAŸ-LES-ROSES", "  lhay  les - roses "])
def test_case_accents_and_punctuation_are_ignored(query):
    assert search_first_label(query) == "L'Haÿ-les-Roses (94)"


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("st etienne", "Saint-Étienne"),
        ("Clermont-Fd", "Clermont-Ferrand"),
        ("Ste Maxime", "Sainte-Maxime"),
        ("Ivry s/ Seine", "Ivry-sur-Seine"),
        ("Aulnay s/Bois", "Aulnay-sous-Bois"),
    ],
)
def test_abbreviations_are_expanded(query, expected):
    assert search_first_result(query).address == expected


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("PARIS 15", "Paris 15e"),
        ("paris15", "Paris 15e"),
        ("Paris XV", "Paris 15e"),
        ("paris xviiième", "Paris 18e"),
        ("Paris (15ème)", "Paris 15e"),
        ("75015 Paris", "Paris 15e"),
        ("Lyon 3e", "Lyon 3e"),
        ("lyon 03", "Lyon 3e"),
        ("Marseille 1er arrondissement", "Marseille 1er"),
    ],
)
def test_arrondissement_is_recognized(query, expected):
    assert search_first_result(query).address == f"{expected} Arrondissement"


@pytest.mark.parametrize("query", ["Marseille", "Marseille (13)", "13281 Marseille Cedex 6"])
def test_city_precedes_its_arrondissements(query):
    assert search_first_result(query).address == "Marseille"


@pytest.mark.parametrize("query", ["93100", "93 100", "9310"])
def test_postcode_or_its_prefix_finds_commune(query):
    assert search_first_result(query).address == "Montreuil"


def test_name_selects_among_communes_of_one_postcode():
    assert search_first_label("route de Clisson, 44190 Gétigné") == "Gétigné (44)"


def test_name_overrides_wrong_postcode_of_same_department():
    assert search_first_label("44000 Rezé") == "Rezé (44)"


def test_result_keeps_postcode_of_query():
    assert search_first_result("93210 Saint-Denis").postcode == "93210"


def test_post_office_box_is_not_postcode():
    assert search_first_result("BP 93100, Nantes").address == "BP 93100, Nantes"


@pytest.mark.parametrize(
    ("query", "expected"),
    [("seynod", "Seynod, Annecy"), ("85120 Tardière", "La Tardière, Terval")],
)
def test_former_name_finds_merged_commune(query, expected):
    assert search_first_result(query).address == expected


@pytest.mark.parametrize(
    "query",
    [
        "rue de Paris, Montreuil",
        "rue de Paris Montreuil",
        "Montreuil, rue de Paris",
        "rue de Paris 93100",
        "Montreuil, stade Jean Bouin",
    ],
)
def test_commune_inside_street_or_stadium_name_is_not_first(query):
    assert search_first_label(query) == "Montreuil (93)"


def test_longest_name_is_first():
    assert search_first_label("stade municipal Bois Colombes") == "Bois-Colombes (92)"


def test_homonyms_rank_by_population():
    assert search_first_label("Valence") == "Valence (26)"


def test_region_overrides_population():
    assert search_first_label("Valence", Region.NOUVELLE_AQUITAINE) == "Valence (16)"


@pytest.mark.parametrize(
    "query",
    ["Montreuil (93)", "montreuil 93", "Montreuil, Seine-Saint-Denis", "93105 Montreuil Cedex"],
)
def test_department_overrides_region(query):
    assert search_first_label(query, Region.PAYS_DE_LA_LOIRE) == "Montreuil (93)"


def test_short_name_of_town_precedes_distant_village():
    assert search_first_label("Asnières", Region.ILE_DE_FRANCE) == "Asnières-sur-Seine (92)"


def test_city_precedes_short_name_of_regional_village():
    assert search_first_label("Marseille", Region.HAUTS_DE_FRANCE) == "Marseille (13)"


def test_prefix_offers_largest_commune_first():
    assert search_first_label("bor") == "Bordeaux (33)"


@pytest.mark.parametrize("query", ["Marseile", "Marsielle", "Marseillle", "Stade Nord Marceille"])
def test_one_typo_is_corrected(query):
    assert search_first_label(query) == "Marseille (13)"


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("Stade des Guilands, montreu", "Stade des Guilands, Montreuil"),
        ("STADE des Guilands montreuil (93)", "STADE des Guilands, Montreuil"),
        ("Stade Nord\n2 rue Hoche\n93100 Montreuil\nFrance", "Stade Nord, 2 rue Hoche, Montreuil"),
        ("Nantes - Stade Nord (terrain 2)", "Stade Nord (terrain 2), Nantes"),
        ("Stade de France, St Denis", "Stade de France, Saint-Denis"),
        ("Stade Dillon, fort de france", "Stade Dillon, Fort-de-France"),
        ("Stade Océane au Havre", "Stade Océane, Le Havre"),
        ("Stade de Reims", "Stade de Reims, Reims"),
    ],
)
def test_address_is_own_text_and_official_name(query, expected):
    assert search_first_result(query).address == expected


def test_long_address_is_truncated_before_commune_name():
    address = search_first_result(f"{'Stade ' * 32}92130").address

    assert len(address) <= 200
    assert address.endswith("Stade, Issy-les-Moulineaux")


def test_address_includes_department_when_homonyms_exceed_limit():
    assert search_first_result("ste colombe 05").address == "Sainte-Colombe (05)"


def test_searching_address_again_offers_same_result():
    for commune in load_communes()[::25]:
        result = search_first_result(f"Stade Jean Bouin, {commune.postcodes[0]} {commune.name}")

        assert result in search_places(result.address, Region.ILE_DE_FRANCE)


def test_result_count_is_limited():
    assert len(search_places("saint", None, limit=3)) == 3


@pytest.mark.parametrize("query", ["", " , ", "%", "00000", "12 rue de la Paix", "Stade de France"])
def test_query_without_commune_has_no_results(query):
    assert search_places(query, None) == []


@given(st.lists(st.text() | st.sampled_from(["Paris", "de", "la", "15e", ",", "(93)", "93100"])))
def test_arbitrary_text_gives_storable_addresses(fragments):
    for result in search_places(" ".join(fragments)[:200], None):
        assert len(result.address) <= 200
        assert result.address.isprintable()
