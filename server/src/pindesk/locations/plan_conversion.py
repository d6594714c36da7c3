"""Converts an uploaded image or PDF to the stored form: upright, opaque WebP with no metadata."""

from io import BytesIO

import pypdfium2
from PIL import Image, ImageOps, UnidentifiedImageError

from pindesk.locations import errors
from pindesk.locations.plan_encoding import EncodedPlan, encode_plan

IMAGE_FORMATS = ("PNG", "JPEG", "WEBP")
MAX_PIXEL_COUNT = 100_000_000
MAX_EDGE_PIXELS = 4096
PDF_SIGNATURE = b"%PDF-"
PDF_ENCRYPTION_ERROR_CODES = (pypdfium2.raw.FPDF_ERR_PASSWORD, pypdfium2.raw.FPDF_ERR_SECURITY)
SIXTEEN_TO_EIGHT_BIT_DIVISOR = 257

# Pillow's own limit warns below MAX_PIXEL_COUNT, which `decode_image` checks before decoding.
Image.MAX_IMAGE_PIXELS = None


def render_first_pdf_page(content: bytes) -> Image.Image:
    try:
        with pypdfium2.PdfDocument(content) as document:
            page = document[0]
            image: Image.Image = page.render(scale=MAX_EDGE_PIXELS / max(page.get_size())).to_pil()
    except pypdfium2.PdfiumError as error:
        if error.err_code in PDF_ENCRYPTION_ERROR_CODES:
            raise errors.PlanEncryptedError("file is an encrypted PDF") from error
        raise errors.PlanDamagedError(f"file is not a valid PDF: {error}") from error
    return image


def decode_image(content: bytes) -> Image.Image:
    try:
        image = Image.open(BytesIO(content), formats=IMAGE_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise errors.PlanTooManyPixelsError(
                f"size={image.size} exceeds {MAX_PIXEL_COUNT} pixels"
            )
        image.load()
        ImageOps.exif_transpose(image, in_place=True)
    except UnidentifiedImageError as error:
        raise errors.PlanFormatUnsupportedError("file is not a PNG, JPEG, WebP or PDF") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise errors.PlanDamagedError(f"file is not a valid image: {error}") from error
    return image


def convert_to_eight_bits(image: Image.Image) -> Image.Image:
    """Return `image` in a mode that Pillow can resample: L, RGB or RGBA."""
    if image.mode == "I;16":
        # `convert` alone would clip every value above 255 to white.
        return image.point(lambda value: value / SIXTEEN_TO_EIGHT_BIT_DIVISOR).convert("L")
    if image.has_transparency_data:
        return image.convert("RGBA")
    return image.convert("L" if image.mode in ("1", "L") else "RGB")


def flatten_on_white(image: Image.Image) -> Image.Image:
    """Return a new image, which therefore has none of the metadata of `image`."""
    background = Image.new("RGB", image.size, "white")
    background.paste(image, mask=image if image.mode == "RGBA" else None)
    return background


def convert_plan(content: bytes) -> EncodedPlan:
    if not content:
        raise errors.PlanEmptyError("file is empty")
    is_pdf = content.startswith(PDF_SIGNATURE)
    image = render_first_pdf_page(content) if is_pdf else decode_image(content)
    image = convert_to_eight_bits(image)
    image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
    return encode_plan(flatten_on_white(image))
