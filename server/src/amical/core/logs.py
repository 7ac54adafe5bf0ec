"""Logging of the production processes."""

import logging
import re

_QUERY_STRING = re.compile(r"\?\S+")


class QueryStringFilter(logging.Filter):
    """Removes query strings from uvicorn's request lines: a mail link has its token there."""

    def filter(self, record: logging.LogRecord) -> bool:
        record.msg = _QUERY_STRING.sub("", record.getMessage())
        record.args = None
        return True


LOGGING_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {"query_string": {"()": QueryStringFilter}},
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s: %(message)s"}},
    "handlers": {
        "stderr": {
            "class": "logging.StreamHandler",
            "formatter": "plain",
            "filters": ["query_string"],
        }
    },
    "root": {"level": "INFO", "handlers": ["stderr"]},
    # At INFO, arq writes two lines a minute for each cron job.
    "loggers": {"arq": {"level": "WARNING"}},
}
