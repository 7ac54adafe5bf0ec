"""The candidates of a search with a query. docs/search.md describes the stages."""

import re
from collections.abc import Callable

from sqlalchemy import (
    CTE,
    ColumnElement,
    Double,
    SQLColumnExpression,
    Subquery,
    Text,
    and_,
    bindparam,
    case,
    func,
    select,
    union,
    union_all,
)
from sqlalchemy.dialects.postgresql import distinct_on

from amical.coaches.models import Coach
from amical.coaches.search_text import build_word_array
from amical.core.pagination import DEFAULT_PAGE_SIZE, build_constant_limit
from amical.core.text import generate_edits
from amical.search.models import SearchTarget
from amical.search.variants import (
    COACH_WITHOUT_TEAM_IDS,
    HAS_TEAM,
    IS_LISTED_COACH,
    RANK_STEP,
    SearchVariant,
    build_chord,
    build_coach_filter,
    build_row_count,
    build_team_filter,
)
from amical.teams.models import Team

# A short query such as "fc" matches a large share of all teams.
MAX_MATCHES_PER_STAGE = 60

_MAX_WORD_COUNT = 4
_MIN_TYPO_LENGTH = 4
_MAX_TYPO_LENGTH = 20
_CHORD_WITHOUT_TEAM = 3.0
_SIMILARITY_LEVEL_COUNT = 100
_LIKE_WILDCARD = re.compile("[%_]")

_QUERY = bindparam("query", type_=Text())

# Builds the condition on a `search_text` column, for a query of that many words.
NameFilter = Callable[[SQLColumnExpression[str], int], ColumnElement[bool]]


def select_query_words(query: str) -> list[str]:
    """Return the longest words of the normalized `query`."""
    return sorted(query.split(), key=len, reverse=True)[:_MAX_WORD_COUNT]


def build_name_parameters(query: str) -> dict[str, str]:
    parameters = {"query": query}
    for index, word in enumerate(select_query_words(query)):
        escaped_word = _LIKE_WILDCARD.sub(r"\\\g<0>", word)
        edits = generate_edits(word) if _MIN_TYPO_LENGTH <= len(word) <= _MAX_TYPO_LENGTH else ()
        parameters[f"prefix_pattern_{index}"] = f"% {escaped_word}%"
        parameters[f"word_pattern_{index}"] = f"% {escaped_word} %"
        parameters[f"spellings_{index}"] = " ".join([word, *edits])
    return parameters


def rank_by_name(variant: SearchVariant) -> Subquery:
    """Rank the matches by similarity, then by distance."""
    matches = _select_matches(variant)
    has_team_id = matches.c.team_id.is_not(None)
    # 0 when the text contains the query, and up to 1 when it differs.
    name_distance = _QUERY.op("<<->", return_type=Double[float]())(
        func.coalesce(Team.search_text, Coach.search_text)
    )
    name_level = func.round(name_distance * _SIMILARITY_LEVEL_COUNT, type_=Double[float]())
    chord = case((has_team_id, build_chord(Team)), else_=_CHORD_WITHOUT_TEAM)
    candidates = (
        select(matches, (name_level * RANK_STEP + chord).label("rank"))
        .join_from(matches, Coach, Coach.id == matches.c.coach_id)
        .outerjoin(Team, Team.id == matches.c.team_id)
        .where(IS_LISTED_COACH, has_team_id | ~HAS_TEAM)
    )
    if variant.target is SearchTarget.TEAMS:
        return candidates.subquery()
    return (
        candidates.ext(distinct_on(matches.c.coach_id))
        .order_by(matches.c.coach_id, "rank", matches.c.team_id)
        .subquery()
    )


def _select_matches(variant: SearchVariant) -> Subquery:
    """Run a stage only when the earlier ones leave a need for it."""
    prefixes = _build_stage(variant, _has_prefixes)
    prefix_count = build_row_count(prefixes)
    words = _build_stage(variant, _has_words, prefix_count >= MAX_MATCHES_PER_STAGE)
    typos = _build_stage(variant, _has_spellings, prefix_count < DEFAULT_PAGE_SIZE)
    similar_names = _build_stage(variant, _is_similar, prefix_count + build_row_count(typos) == 0)
    return union(*map(select, (prefixes, words, typos, similar_names))).subquery()


def _build_stage(
    variant: SearchVariant, build_filter: NameFilter, *preconditions: ColumnElement[bool]
) -> CTE:
    """Select the nearest teams that meet the filter, and the newest coaches whose own name does."""
    limit = build_constant_limit(MAX_MATCHES_PER_STAGE)
    chord = build_chord(Team)
    selections = [
        select(Team.coach_id, Team.id.label("team_id"))
        .where(build_filter(Team.search_text, variant.word_count), build_team_filter(variant, Team))
        # The index that sorts by distance cannot look up spellings, and the sum rules it out.
        .order_by(chord + 0 if build_filter is _has_spellings else chord)
        .limit(limit)
    ]
    if variant.includes_coaches_without_team:
        selections.append(
            select(*COACH_WITHOUT_TEAM_IDS)
            .where(build_filter(Coach.search_text, variant.word_count), build_coach_filter(variant))
            .order_by(Coach.created_at.desc())
            .limit(limit)
        )
    return select(union_all(*selections).subquery()).where(*preconditions).cte()


def _has_prefixes(text: SQLColumnExpression[str], word_count: int) -> ColumnElement[bool]:
    return and_(*(text.like(bindparam(f"prefix_pattern_{index}")) for index in range(word_count)))


def _has_words(text: SQLColumnExpression[str], word_count: int) -> ColumnElement[bool]:
    return and_(*(text.like(bindparam(f"word_pattern_{index}")) for index in range(word_count)))


def _has_spellings(text: SQLColumnExpression[str], word_count: int) -> ColumnElement[bool]:
    # The subquery hides the number of spellings, for which the planner would scan the table.
    spellings = (
        select(build_word_array(bindparam(f"spellings_{index}"))).scalar_subquery()
        for index in range(word_count)
    )
    return and_(*map(build_word_array(text).bool_op("&&"), spellings))


def _is_similar(text: SQLColumnExpression[str], _word_count: int) -> ColumnElement[bool]:
    return text.bool_op("%>")(_QUERY)
