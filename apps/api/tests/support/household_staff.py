from uuid import uuid4


def register_staff(resident_client, **fields):
    body = {
        "id": str(uuid4()),
        "name": "Blessing Udo",
        "occupation": "nanny",
        "weekdays": [1, 2, 3, 4, 5],
        "startTime": "08:00",
        "endTime": "17:00",
        "endDate": "2027-06-30",
    }
    return resident_client.post("/household-staff", json=body | fields)
