"""The settings and adapters that the production entries share."""

import sys

from pydantic import ValidationError

from amical.core.adapters import Adapters
from amical.core.clock import SystemClock
from amical.core.push import UnconfiguredPushSender
from amical.core.settings import ProductionSettings
from amical.mail.smtp import SmtpMailSender


def load_settings() -> ProductionSettings:
    """Read the environment, or exit with the name of each missing or invalid variable."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        lines = ["Amical cannot start. Correct these environment variables:"]
        for item in error.errors():
            reason = "not set" if item["type"] == "missing" else item["msg"]
            lines.append(f"  {str(item['loc'][0]).upper()}: {reason}")
        sys.exit("\n".join(lines))


def create_adapters(settings: ProductionSettings) -> Adapters:
    return Adapters(SystemClock(), SmtpMailSender(settings), UnconfiguredPushSender())
