import json
from io import BytesIO
from pathlib import Path

from PIL import Image

SAMPLE_DIRECTORY = Path(__file__).parents[1] / "data" / "plan-uploads"
EXPECTATIONS = json.loads((SAMPLE_DIRECTORY / "expected.json").read_text())


def list_sample_names(result):
    return [name for name, expected in EXPECTATIONS.items() if expected["result"] == result]


def read_sample(name):
    return (SAMPLE_DIRECTORY / name).read_bytes()


def encode_image(*, mode, size, color=0, image_format="PNG"):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format)
    return output.getvalue()
