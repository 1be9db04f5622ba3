from apiflask import APIBlueprint
from flask import Response, jsonify, render_template, request

from dev.api.fakes.message_log import MessageLog
from dev.api.seed.estate import TEST_LOGINS
from gatepost.runtime.context import get_runtime

blueprint = APIBlueprint(
    "dev_messages", __name__, enable_openapi=False, template_folder="../templates"
)

MAX_PAGE_MESSAGES = 50


@blueprint.get("/dev")
def get_dev_page() -> str:
    messages = MessageLog(get_runtime().settings).list_messages()[:MAX_PAGE_MESSAGES]
    return render_template("dev.html", logins=TEST_LOGINS, messages=messages)


@blueprint.get("/dev/messages")
def list_messages() -> Response:
    messages = MessageLog(get_runtime().settings).list_messages(request.args.get("recipient"))
    return jsonify(items=[message.model_dump(by_alias=True) for message in messages])
