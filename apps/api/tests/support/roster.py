from io import BytesIO

from openpyxl import Workbook

HEADER = "Unit,Name,Phone,Email\n"


def post_roster(client, content, **query):
    return client.post(
        "/roster-imports", query_string=query, data={"file": (BytesIO(content), "roster")}
    )


def post_rows(client, rows, **query):
    return post_roster(client, (HEADER + rows).encode(), **query)


def export_rows(client):
    return client.get("/roster/export").text.splitlines()[1:]


def list_row_codes(response, key="rowErrors"):
    return [(item["rowNumber"], item["code"]) for item in response.json[key]]


def encode_workbook(*sheets):
    workbook, output = Workbook(write_only=True), BytesIO()
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    workbook.save(output)
    return output.getvalue()
