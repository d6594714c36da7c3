from typing import Literal

from fastapi import APIRouter, Request
from sqlalchemy import select

from pindesk.dependencies import Context, DatabaseSession
from pindesk.jobs import JobRunner
from pindesk.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    database: Literal["ok"]
    jobs: Literal["ok", "stalled", "disabled"]
    stalled_jobs: list[str]


@router.get("/health")
async def get_health(request: Request, session: DatabaseSession, context: Context) -> Health:
    """Report this process's background jobs. An unreachable database answers 503."""
    await session.execute(select(1))
    if not context.config.background_jobs_enabled:
        return Health(database="ok", jobs="disabled", stalled_jobs=[])
    job_runner: JobRunner = request.app.state.job_runner
    stalled_jobs = job_runner.list_stalled_jobs()
    return Health(
        database="ok", jobs="stalled" if stalled_jobs else "ok", stalled_jobs=stalled_jobs
    )
