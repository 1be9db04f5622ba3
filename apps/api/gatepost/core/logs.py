import traceback


def format_redacted_traceback(error: BaseException) -> str:
    """Return the stack and type of `error` without its message, which can quote user data."""
    return "".join([*traceback.format_tb(error.__traceback__), type(error).__qualname__])
