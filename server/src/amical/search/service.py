"""Search for coaches and teams."""

from dataclasses import dataclass
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.models import Coach
from amical.coaches.search_text import normalize_name
from amical.core.columns import fetch_rows, select_json
from amical.core.pagination import Page, PageRequest
from amical.search.distance_ranking import rank_by_distance
from amical.search.models import SearchTarget
from amical.search.name_ranking import build_name_parameters, rank_by_name, select_query_words
from amical.search.schemas import CoachSearchResult, SearchFilters, TeamSearchResult
from amical.search.variants import CURSOR_ID, CURSOR_RANK, ROW_LIMIT, SearchVariant
from amical.search.viewer import COACH_COLUMN, TEAM_COLUMN, load_viewer_parameters
from amical.teams.models import Team

_FIRST_PAGE_RANK = -1.0

ResultT = TypeVar("ResultT", CoachSearchResult, TeamSearchResult)


@dataclass(frozen=True)
class SearchRequest:
    query: str
    filters: SearchFilters
    viewer_team_id: UUID | None
    paging: PageRequest


async def search_coaches(
    session: AsyncSession, viewer_id: UUID, request: SearchRequest
) -> Page[CoachSearchResult]:
    return await _run_search(session, viewer_id, request, SearchTarget.COACHES, CoachSearchResult)


async def search_teams(
    session: AsyncSession, viewer_id: UUID, request: SearchRequest
) -> Page[TeamSearchResult]:
    return await _run_search(session, viewer_id, request, SearchTarget.TEAMS, TeamSearchResult)


async def _run_search(
    session: AsyncSession,
    viewer_id: UUID,
    request: SearchRequest,
    target: SearchTarget,
    result_schema: type[ResultT],
) -> Page[ResultT]:
    query = normalize_name(request.query)
    if query and not any(map(str.isalnum, query)):
        # The query has no trigram to look up in the index.
        return Page(items=[])
    viewer = await load_viewer_parameters(session, viewer_id, request.viewer_team_id)
    filters = request.filters.model_dump(exclude_none=True)
    variant = SearchVariant(
        target=target,
        filter_names=tuple(filters),
        word_count=len(select_query_words(query)),
        viewer_has_team=viewer["viewer_lat"] is not None,
    )
    rows = await fetch_rows(
        session,
        _build_statement(variant),
        {
            **viewer,
            **filters,
            **build_name_parameters(query),
            **request.paging.build_parameters(_FIRST_PAGE_RANK),
        },
    )
    items = [result_schema.model_validate_json(row.item) for row in rows]
    ranks = {item.id: row.rank for item, row in zip(items, rows, strict=True)}
    return request.paging.build_page(items, lambda item: (ranks[item.id], item.id))


@cache
def _build_statement(variant: SearchVariant) -> Select[*tuple[Any, ...]]:
    candidates = rank_by_name(variant) if variant.word_count else rank_by_distance(variant)
    item_id = (
        candidates.c.team_id if variant.target is SearchTarget.TEAMS else candidates.c.coach_id
    )
    page = (
        select(item_id.label("id"), candidates)
        .where(tuple_(candidates.c.rank, item_id) > tuple_(CURSOR_RANK, CURSOR_ID))
        .order_by(candidates.c.rank, item_id)
        .limit(ROW_LIMIT)
        .subquery()
    )
    return (
        select_json(page.c.id, COACH_COLUMN, TEAM_COLUMN)
        .add_columns(page.c.rank)
        .join_from(page, Coach, Coach.id == page.c.coach_id)
        .outerjoin(Team, Team.id == page.c.team_id)
        .order_by(page.c.rank, page.c.id)
    )
