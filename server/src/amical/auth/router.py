from typing import Annotated

from fastapi import APIRouter

from amical.auth import service
from amical.auth.dependencies import CurrentPrincipal
from amical.auth.schemas import (
    Credentials,
    MailRequest,
    PasswordReset,
    Registration,
    SignInResult,
)
from amical.auth.sign_in import sign_in_coach, sign_out_coach
from amical.core.dependencies import ClientIpAddress, Context, Now, Session
from amical.core.schemas import SINGLE_LINE

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register", status_code=204)
async def register_coach(body: Registration, session: Session, now: Now) -> None:
    await service.register_coach(session, body, now)


@router.post("/verify", status_code=204)
async def verify_email(
    token: Annotated[str, SINGLE_LINE], session: Session, context: Context
) -> None:
    await service.verify_email(session, context, token)


@router.post("/resend", status_code=204)
async def resend_verification(body: MailRequest, session: Session, now: Now) -> None:
    await service.resend_verification(session, body.email, now)


@router.post("/forgot", status_code=204)
async def request_password_reset(body: MailRequest, session: Session, now: Now) -> None:
    await service.request_password_reset(session, body.email, now)


@router.post("/reset-password", status_code=204)
async def reset_password(body: PasswordReset, session: Session, context: Context) -> None:
    await service.reset_password(session, context, body)


@router.post("/login")
async def sign_in(body: Credentials, context: Context, ip_address: ClientIpAddress) -> SignInResult:
    return await sign_in_coach(context, body, ip_address)


@router.post("/logout", status_code=204)
async def sign_out(session: Session, principal: CurrentPrincipal) -> None:
    await sign_out_coach(session, principal)
