from uuid import uuid4


def send_alert(client, **fields):
    return client.post("/emergency-alerts", json={"id": str(uuid4()), "kind": "fire"} | fields)


def post_alert_action(client, alert, action, note="Put out."):
    return client.post(f"/emergency-alerts/{alert.id}/{action}", json={"note": note})
