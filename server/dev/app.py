"""The real application with stand-in adapters, and the /dev routes that expose them."""

from datetime import timedelta
from pathlib import Path

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.responses import HTMLResponse
from jinja2 import Template

from amical.app import create_app
from amical.core.adapters import Adapters, MailAttachment
from amical.core.dependencies import Context
from amical.core.schemas import RequestModel, ResponseModel
from amical.core.settings import Settings
from amical.jobs import run_cron_jobs
from dev.job_runner import run_jobs_in_process
from dev.stand_ins import OffsetClock, RecordingMailSender, RecordingPushSender

MAILBOX_TEMPLATE = Template(
    Path(__file__).with_name("mailbox.html").read_text(encoding="utf-8"), autoescape=True
)


class RecordedMail(ResponseModel):
    to: str
    subject: str
    text: str
    html: str
    attachments: list[MailAttachment]


class RecordedPush(ResponseModel):
    push_token: str
    title: str
    body: str
    data: dict[str, str]


class ClockOffset(RequestModel):
    offset_seconds: float


def create_dev_app(settings: Settings) -> FastAPI:
    clock = OffsetClock()
    mail_sender = RecordingMailSender()
    push_sender = RecordingPushSender()
    router = APIRouter(prefix="/dev", include_in_schema=False, lifespan=run_jobs_in_process)

    @router.get("/mails")
    async def list_mails() -> list[RecordedMail]:
        return [RecordedMail.model_validate(mail) for mail in mail_sender.mails]

    @router.get("/mailbox")
    async def show_mailbox() -> HTMLResponse:
        return HTMLResponse(MAILBOX_TEMPLATE.render(mails=mail_sender.mails))

    @router.get("/push-notifications")
    async def list_pushes() -> list[RecordedPush]:
        return [RecordedPush.model_validate(push) for push in push_sender.pushes]

    @router.post("/clock", status_code=204)
    async def set_clock_offset(body: ClockOffset, context: Context) -> None:
        clock.offset = timedelta(seconds=body.offset_seconds)
        await run_cron_jobs(context)

    app = create_app(settings, Adapters(clock, mail_sender, push_sender))
    app.include_router(router)
    # The browser preview is served from another origin. A phone needs no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
