from amical.auth.schemas import EnteredPassword
from amical.core.schemas import RequestModel


class AccountDeletion(RequestModel):
    password: EnteredPassword
