from dataclasses import dataclass
from datetime import UTC, datetime
from http import HTTPStatus
from ipaddress import ip_address
from typing import Annotated

from fastapi import APIRouter, Depends, Request
from fastapi.responses import HTMLResponse
from pydantic import AwareDatetime
from sqlalchemy import delete

from dev.clock import SettableClock
from dev.inbox import Message, collect_messages, render_inbox
from dev.sample_check_ins import check_in_sample_colleagues, run_sample_check_ins
from dev.sms_sender import RecordingSmsSender
from dev.smtp_sink import SmtpSink
from pindesk.dependencies import DatabaseSession
from pindesk.errors import ForbiddenError
from pindesk.models import RateLimitEvent
from pindesk.schemas import Schema


@dataclass(frozen=True)
class StandIns:
    clock: SettableClock
    sms_sender: RecordingSmsSender
    smtp_sink: SmtpSink


class ClockSetting(Schema):
    now: AwareDatetime | None


async def require_loopback_client(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise ForbiddenError("the /dev routes accept loopback clients only")


async def get_stand_ins(request: Request) -> StandIns:
    stand_ins: StandIns = request.app.state.stand_ins
    return stand_ins


CurrentStandIns = Annotated[StandIns, Depends(get_stand_ins)]

router = APIRouter(
    prefix="/dev",
    include_in_schema=False,
    dependencies=[Depends(require_loopback_client)],
    lifespan=run_sample_check_ins,
)


@router.get("/inbox")
async def get_inbox(stand_ins: CurrentStandIns, to: str = "") -> HTMLResponse:
    messages = collect_messages(stand_ins.smtp_sink, stand_ins.sms_sender)
    return HTMLResponse(render_inbox(messages, recipient_filter=to))


@router.get("/messages")
async def list_messages(stand_ins: CurrentStandIns) -> list[Message]:
    return collect_messages(stand_ins.smtp_sink, stand_ins.sms_sender)


@router.put("/clock")
async def set_clock(
    body: ClockSetting, stand_ins: CurrentStandIns, session: DatabaseSession
) -> ClockSetting:
    new_time = body.now or datetime.now(UTC)
    if new_time < stand_ins.clock.now():
        # Uses recorded at later times would otherwise block their subjects until then.
        await session.execute(delete(RateLimitEvent))
    # Before the clock moves, or the no-show job could run first.
    await check_in_sample_colleagues(session, now=new_time)
    await session.commit()
    if body.now is None:
        stand_ins.clock.unfreeze()
    else:
        stand_ins.clock.freeze(body.now)
    return body


@router.post("/jobs", status_code=HTTPStatus.NO_CONTENT)
async def run_jobs(request: Request) -> None:
    await request.app.state.job_runner.run_all()
