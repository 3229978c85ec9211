"""Keeps users' input out of logs: a search text or a coordinate can be a home address."""

import logging
import re
import traceback

QUERY_STRING = re.compile(r"\?.*", re.DOTALL)


def redact_record(record: logging.LogRecord) -> bool:
    """A logging filter that removes a URL's query string and the messages of exceptions."""
    record.msg, record.args = QUERY_STRING.sub("", record.getMessage()), None
    if record.exc_info and record.exc_info[1]:
        record.exc_text, record.exc_info = format_without_messages(record.exc_info[1]), None
    return True


def format_without_messages(error: BaseException) -> str:
    """Return the stack and the type of `error`, and those of each exception that caused it."""
    stack = "".join(traceback.format_tb(error.__traceback__))
    text = f"Traceback (most recent call last):\n{stack}{type(error).__qualname__}"
    cause = error.__cause__ or error.__context__
    return f"{text}\nCaused by:\n{format_without_messages(cause)}" if cause else text
