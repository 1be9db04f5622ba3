from io import BytesIO

from PIL import Image


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def post_photo(client, content, file_name="image.jpg"):
    return client.post("/photos", data={"file": (BytesIO(content), file_name)})


def upload_photo(client):
    return post_photo(client, encode_image()).json["id"]
