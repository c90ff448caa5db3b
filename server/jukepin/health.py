"""Probes for load balancers and for the app's reachability check."""

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from jukepin.resources import ResourcesDep
from jukepin.schemas import ApiModel

router = APIRouter(tags=["health"])


class Readiness(ApiModel):
    redis: bool


@router.get("/health", status_code=204)
@router.head("/health", status_code=204, include_in_schema=False)
async def check_liveness() -> None:
    """Answer as long as the process runs."""


@router.get("/health/ready")
async def check_readiness(resources: ResourcesDep) -> Readiness:
    """Fail only without PostgreSQL: the API works without Redis, with slower live updates."""
    async with resources.read() as session:
        await session.execute(select(1))
    try:
        await resources.redis.ping()
    except RedisError:
        return Readiness(redis=False)
    return Readiness(redis=True)
