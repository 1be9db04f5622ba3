from apiflask import APIBlueprint
from flask import Response, jsonify

from dev.api.seed.estate import OTHER_PEOPLE, TEST_LOGINS, get_seed_user_id

blueprint = APIBlueprint("dev_seed_users", __name__, enable_openapi=False)


@blueprint.get("/dev/seed-users")
def get_seed_user_ids() -> Response:
    return jsonify(
        {person.key: get_seed_user_id(person.key) for person in TEST_LOGINS + OTHER_PEOPLE}
    )
