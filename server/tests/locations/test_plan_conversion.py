from io import BytesIO
from math import dist

import pytest
from PIL import Image, ImageColor
from reportlab.pdfgen.canvas import Canvas

from pindesk.locations import errors
from pindesk.locations.plan_conversion import convert_plan
from tests.locations.plan_samples import EXPECTATIONS, encode_image, list_sample_names, read_sample

ERROR_CLASSES_BY_CAUSE = {
    "truncated": errors.PlanDamagedError,
    "empty": errors.PlanEmptyError,
    "notAnImage": errors.PlanFormatUnsupportedError,
}


def convert_to_image(content):
    return Image.open(BytesIO(convert_plan(content).content))


def get_color_name(image, *, x, y):
    pixel = image.getpixel((int(x * image.width), int(y * image.height)))
    names = ["black", "gray", "white", "red", "cyan"]
    return min(names, key=lambda name: dist(ImageColor.getrgb(name), pixel))


def create_pdf(*page_sizes, password=None):
    canvas = Canvas(BytesIO(), encrypt=password)
    for page_size in page_sizes:
        canvas.setPageSize(page_size)
        canvas.showPage()
    return canvas.getpdfdata()


@pytest.mark.parametrize("name", list_sample_names("accepted"))
def test_valid_sample_is_upright_on_white(name):
    image = convert_to_image(read_sample(name))

    assert EXPECTATIONS[name] == {
        "result": "accepted",
        "aspectRatio": round(image.width / image.height, 2),
        "markerColor": get_color_name(image, x=0.03, y=0.03),
        "backgroundColor": get_color_name(image, x=0.97, y=0.03),
    }


@pytest.mark.parametrize("name", list_sample_names("rejected"))
def test_invalid_sample_is_refused_with_its_cause(name):
    with pytest.raises(ERROR_CLASSES_BY_CAUSE[EXPECTATIONS[name]["cause"]]):
        convert_plan(read_sample(name))


def test_exif_metadata_is_removed():
    image = convert_to_image(read_sample("exif-orientation-6-gps.jpg"))

    assert dict(image.getexif()) == {}


@pytest.mark.parametrize(
    ("size", "expected_size"), [((200, 8192), (100, 4096)), ((300, 200), (300, 200))]
)
def test_only_an_image_over_4096_pixels_is_scaled(size, expected_size):
    assert convert_to_image(encode_image(mode="P", size=size)).size == expected_size


def test_sixteen_bit_grey_stays_grey():
    image = convert_to_image(encode_image(mode="I;16", size=(8, 8), color=32768))

    assert get_color_name(image, x=0.5, y=0.5) == "gray"


def test_gif_is_refused():
    with pytest.raises(errors.PlanFormatUnsupportedError):
        convert_plan(encode_image(mode="P", size=(8, 8), image_format="GIF"))


def test_pdf_gives_its_first_page():
    assert convert_to_image(create_pdf((800, 100), (100, 800))).size == (4096, 512)


def test_encrypted_pdf_is_refused_as_encrypted():
    with pytest.raises(errors.PlanEncryptedError):
        convert_plan(create_pdf((800, 100), password="secret"))


def test_truncated_pdf_is_refused_as_damaged():
    with pytest.raises(errors.PlanDamagedError):
        convert_plan(read_sample("vector.pdf")[:2000])
