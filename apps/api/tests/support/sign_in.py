def request_code(client, message_log, identifier):
    client.post("/auth/request-code", json={"identifier": identifier})
    return message_log.list_messages()[0].body[:6]


def verify_code(client, identifier, code):
    body = {"identifier": identifier, "code": code, "deviceId": "device-1"}
    return client.post("/auth/verify", json=body)


def create_session(client, message_log, identifier):
    """Sign `client` in through the API, and return the response of the verification."""
    response = verify_code(client, identifier, request_code(client, message_log, identifier))
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {response.json['token']}"
    return response


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"
