def build_registration_body(estate, **fields):
    return {
        "estateId": str(estate.id),
        "name": "Ada Okafor",
        "phone": "0803 555 0142",
        "role": "resident",
        "unitLabel": "B12",
    } | fields
