from collections.abc import Iterator
from contextlib import contextmanager

import click
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from gatepost.core.errors import ApiError


@contextmanager
def report_errors() -> Iterator[None]:
    """Replace the traceback of an expected failure with its cause."""
    try:
        yield
    except ValidationError as error:
        problems = [f"{problem['loc'][0]}: {problem['msg']}" for problem in error.errors()]
        raise click.ClickException("; ".join(problems)) from error
    except ApiError as error:
        raise click.ClickException(error.message) from error
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        raise click.ClickException(f"DATABASE_URL is unreachable: {cause}") from error
