def record_disconnections(monkeypatch):
    """Return a list that receives the id of each socket that the server closes."""
    socket_ids = []
    monkeypatch.setattr(
        "gatepost.runtime.realtime.disconnect",
        lambda socket_id, **_options: socket_ids.append(socket_id),
    )
    return socket_ids
