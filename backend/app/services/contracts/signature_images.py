"""Converts drawn signatures between data URIs and stored files."""

from base64 import b64decode, b64encode
from io import BytesIO

from PIL import Image, ImageOps

from app.errors import ErrorCode, InvalidInputError
from app.services.files import IMAGE_DECODING_ERRORS, FileContent

# Far below the limit for photos, because visitors send signatures without a login.
MAX_PIXEL_COUNT = 4_000_000
MAX_SIZE = (600, 300)


def encode_signature(data_uri: str) -> bytes:
    """Return the strokes, cropped and on white, as a WebP image."""
    try:
        signature = _decode_strokes(b64decode(data_uri.partition(",")[2]))
    except IMAGE_DECODING_ERRORS as error:
        raise InvalidInputError(
            ErrorCode.INVALID_SIGNATURE, f"signature.image is not usable: {error}"
        ) from error
    signature.thumbnail(MAX_SIZE)
    output = BytesIO()
    signature.save(output, "WEBP", lossless=True, method=0)
    return output.getvalue()


def build_data_uri(file: FileContent) -> str:
    return f"data:{file.content_type};base64,{b64encode(file.content).decode()}"


def _decode_strokes(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=["PNG"]) as source:
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise ValueError(f"size={source.size} exceeds {MAX_PIXEL_COUNT} pixels")
        background = Image.new("RGBA", source.size, "white")
        image = Image.alpha_composite(background, source.convert("RGBA")).convert("L")
    stroke_bounds = ImageOps.invert(image).getbbox()
    if stroke_bounds is None:
        raise ValueError("every pixel is white or transparent")
    return image.crop(stroke_bounds)
