"""Celery configuration, task registration and publishing."""

import logging
from collections.abc import Callable
from datetime import timedelta
from functools import wraps
from typing import TypeVar, cast

from celery import Celery
from celery.schedules import crontab
from flask import Flask, current_app

from gatepost.core.database import is_database_outage
from gatepost.core.logs import format_redacted_traceback
from gatepost.core.redis_options import REDIS_TIMEOUTS
from gatepost.core.settings import Settings
from gatepost.runtime.context import open_task_db
from gatepost.runtime.redis_publishing import attempt_publish

logger = logging.getLogger(__name__)

TaskFunction = Callable[..., None]
TaskT = TypeVar("TaskT", bound=TaskFunction)
Schedule = timedelta | crontab


registered_tasks: dict[TaskFunction, Schedule | None] = {}


def register_task(schedule: Schedule | None = None) -> Callable[[TaskT], TaskT]:
    """Make the function a Celery task of the same name, which beat runs on `schedule`."""

    def decorator(function: TaskT) -> TaskT:
        registered_tasks[function] = schedule
        return function

    return decorator


def create_celery(app: Flask, settings: Settings) -> Celery:
    celery = Celery("gatepost", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        task_ignore_result=True,
        task_publish_retry=False,
        worker_prefetch_multiplier=1,
        # By default, the worker and beat exit after 100 attempts to reach Redis.
        broker_connection_max_retries=None,
        # The entry point configures logging.
        worker_hijack_root_logger=False,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "max_retries": 0,
            # An acknowledgement that times out never frees its prefetch slot, so a Redis stall
            # would stop the worker until its restart. Beat recovers the work of a lost task.
            "ack_emulation": False,
            **REDIS_TIMEOUTS,
        },
        beat_schedule={
            function.__name__: {"task": function.__name__, "schedule": schedule}
            for function, schedule in registered_tasks.items()
            if schedule is not None
        },
    )
    # At INFO, Celery logs two lines for every run of every beat task.
    logging.getLogger("celery").setLevel(logging.WARNING)
    for function in registered_tasks:
        celery.task(name=function.__name__, shared=False)(bind_app_context(app, function))
    return celery


def bind_app_context(app: Flask, function: TaskFunction) -> TaskFunction:
    @wraps(function)
    def wrapper(*arguments: str) -> None:
        with app.app_context():
            open_task_db()
            try:
                function(*arguments)
            # Celery would log the exception's message, which can quote user data.
            except Exception as error:
                log_task_failure(function.__name__, error)

    return wrapper


def log_task_failure(task_name: str, error: Exception) -> None:
    if is_database_outage(error):
        logger.error("task=%s failed: error=%s", task_name, type(error.__cause__ or error).__name__)
    else:
        logger.error("task=%s failed\n%s", task_name, format_redacted_traceback(error))


def get_celery(app: Flask) -> Celery:
    return cast(Celery, app.extensions["celery"])


def enqueue_task(name: str, *arguments: str) -> None:
    """Publish a task after a commit. The work must be stored, so that beat can recover it."""
    attempt_publish(f"task={name}", lambda: get_celery(current_app).send_task(name, arguments))


def enqueue_outbox_delivery() -> None:
    enqueue_task("deliver_outbox")
