from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, EmailStr, StringConstraints

from amical.coaches.schemas import OwnCoach
from amical.core.localization import Language
from amical.core.schemas import (
    SINGLE_LINE,
    Name,
    RequestModel,
    ResponseModel,
    reject_unstorable_text,
)
from amical.places.regions import Region

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

Email = Annotated[EmailStr, SINGLE_LINE, AfterValidator(str.lower)]
NewPassword = Annotated[
    str,
    StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH),
    BeforeValidator(reject_unstorable_text),
]
EnteredPassword = Annotated[
    str, StringConstraints(max_length=MAX_PASSWORD_LENGTH), BeforeValidator(reject_unstorable_text)
]


class Registration(RequestModel):
    first_name: Name
    last_name: Name
    email: Email
    password: NewPassword
    region: Region
    language: Language = Language.FR


class Credentials(RequestModel):
    email: Email
    password: EnteredPassword


class MailRequest(RequestModel):
    email: Email


class PasswordReset(RequestModel):
    token: Annotated[str, SINGLE_LINE]
    password: NewPassword


class SignInResult(ResponseModel):
    token: str
    coach: OwnCoach
