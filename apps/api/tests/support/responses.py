def get_error(response):
    return response.status_code, response.json.get("code")


def get_item_values(response, field):
    return [item[field] for item in response.json["items"]]


def sort_status_codes(responses):
    return sorted(response.status_code for response in responses)
