"""The stored form of a plan. Worker processes import this module, so it imports no models."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

WEBP_QUALITY = 90
# Encodes in under half the time of the default method, 4, for a slightly larger file.
WEBP_METHOD = 2
THUMBNAIL_SIZE = (240, 240)
THUMBNAIL_MEDIA_TYPE = "image/webp"


@dataclass(frozen=True)
class EncodedPlan:
    content: bytes
    media_type: str
    width: int
    height: int
    thumbnail: bytes


def create_thumbnail(image: Image.Image) -> bytes:
    """Return a square crop of `image`."""
    output = BytesIO()
    ImageOps.fit(image.convert("RGB"), THUMBNAIL_SIZE).save(output, "WEBP")
    return output.getvalue()


def encode_plan(image: Image.Image) -> EncodedPlan:
    output = BytesIO()
    image.save(output, "WEBP", quality=WEBP_QUALITY, method=WEBP_METHOD)
    return EncodedPlan(
        content=output.getvalue(),
        media_type="image/webp",
        width=image.width,
        height=image.height,
        thumbnail=create_thumbnail(image),
    )
