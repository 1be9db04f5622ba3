from io import BytesIO

from apiflask import FileSchema
from flask import Response, send_file

BINARY_FILE = FileSchema(type="string", format="binary")


def send_csv(content: bytes, file_name: str) -> Response:
    return send_file(BytesIO(content), "text/csv", as_attachment=True, download_name=file_name)
