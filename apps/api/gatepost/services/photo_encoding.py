from io import BytesIO

from PIL import Image, ImageOps

from gatepost.core.errors import InvalidInputError, PayloadTooLargeError
from gatepost.schemas.photos import PhotoErrorCode, PhotoSize

MAX_PHOTO_BYTES = 5 * 1024 * 1024
MAX_PHOTO_PIXELS = 50_000_000
MAX_EDGE_PIXELS = {PhotoSize.FULL: 2048, PhotoSize.THUMBNAIL: 400}
# Pillow's JPEG reader also opens the MPO files that many cameras write.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 82


def encode_photo(content: bytes) -> dict[PhotoSize, bytes]:
    """Return each size of the image in `content` as an upright JPEG without metadata."""
    image = decode_image(content)
    encodings = {}
    # The sizes are in descending order, so each one is reduced from the previous one.
    for size, max_edge in MAX_EDGE_PIXELS.items():
        image.thumbnail((max_edge, max_edge))
        # A new image has no metadata, and its color fills any transparency.
        canvas = Image.new("RGB", image.size, "white")
        canvas.paste(image, mask=image)
        output = BytesIO()
        canvas.save(output, "JPEG", quality=JPEG_QUALITY)
        encodings[size] = output.getvalue()
    return encodings


def decode_image(content: bytes) -> Image.Image:
    too_large_error = PayloadTooLargeError(
        PhotoErrorCode.PHOTO_TOO_LARGE,
        f"file exceeds {MAX_PHOTO_BYTES} bytes or {MAX_PHOTO_PIXELS} pixels",
    )
    if len(content) > MAX_PHOTO_BYTES:
        raise too_large_error
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PHOTO_PIXELS:
            raise too_large_error
        # A large JPEG is decoded at a reduced scale, which saves most of the time and memory.
        image.draft(None, (MAX_EDGE_PIXELS[PhotoSize.FULL], MAX_EDGE_PIXELS[PhotoSize.FULL]))
        ImageOps.exif_transpose(image, in_place=True)
        return image.convert("RGBA")
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        message = "file is not a complete JPEG, PNG or WebP image"
        raise InvalidInputError(PhotoErrorCode.PHOTO_INVALID, message, field="file") from error
