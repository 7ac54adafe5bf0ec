"""Liveness and readiness probes."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from amical.core.dependencies import Session
from amical.core.schemas import ResponseModel

router = APIRouter(tags=["health"])


class Health(ResponseModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health() -> Health:
    return Health()


@router.get("/health/ready")
async def get_readiness(session: Session) -> Health:
    await session.execute(select(1))
    return Health()
