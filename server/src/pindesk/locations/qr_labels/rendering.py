"""Draws QR labels on A4, in the grid of common 63.5 × 72 mm label sheets."""

from collections.abc import Sequence
from dataclasses import dataclass
from importlib.resources import files
from io import BytesIO
from itertools import groupby
from textwrap import wrap

import segno
from PIL import Image
from reportlab.lib.colors import dimgray, lightgrey
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas

from pindesk.locations.qr_labels.text import draw_centered_text, measure_text

PAGE_WIDTH, PAGE_HEIGHT = A4
COLUMN_COUNT = 3
ROW_COUNT = 4
LABELS_PER_PAGE = COLUMN_COUNT * ROW_COUNT
LABEL_WIDTH = 63.5 * mm
LABEL_HEIGHT = 72 * mm
COLUMN_PITCH = 66 * mm
CORNER_RADIUS = 2 * mm
TEXT_WIDTH = 56 * mm
# A token fits 21 × 21 modules, so the quiet zone of four modules is 6.5 mm.
QR_CODE_SIZE = 34 * mm
TOKEN_GROUP_LENGTH = 4
TITLE_FONT_SIZE = 18
# Longer names would shrink the caption below a legible size.
MAX_CAPTION_NAME_LENGTH = 26
LOGO_FILE = files("pindesk.mail") / "templates" / "logo.png"
# ReportLab ignores the transparency of a palette image.
LOGO = ImageReader(Image.open(BytesIO(LOGO_FILE.read_bytes())).convert("RGBA"))
LOGO_SIZE = 7 * mm
LOGO_GAP = 2.5 * mm


@dataclass(frozen=True)
class QrLabel:
    desk_label: str
    qr_token: str
    floor_name: str
    location_name: str


def draw_qr_code(canvas: Canvas, content: str) -> None:
    """Draw the code centred on the origin, as one path so that no seam shows between modules."""
    matrix = segno.make_qr(content, error="Q").matrix
    module_size = QR_CODE_SIZE / len(matrix)
    path = canvas.beginPath()
    for row_index, row in enumerate(matrix):
        column_index = 0
        for is_dark, modules in groupby(row):
            run_length = len(list(modules))
            if is_dark:
                path.rect(column_index, row_index, run_length, 1)
            column_index += run_length
    canvas.saveState()
    canvas.translate(-QR_CODE_SIZE / 2, QR_CODE_SIZE / 2)
    canvas.scale(module_size, -module_size)
    canvas.drawPath(path, stroke=0, fill=1)
    canvas.restoreState()


def draw_heading(canvas: Canvas, title: str) -> None:
    """Draw the logo and `title` side by side, centred together."""
    logo_advance = LOGO_SIZE + LOGO_GAP
    title_width = min(measure_text(title, font_size=TITLE_FONT_SIZE), TEXT_WIDTH - logo_advance)
    logo_x = -(logo_advance + title_width) / 2
    canvas.drawImage(LOGO, logo_x, 24.5 * mm, LOGO_SIZE, LOGO_SIZE, mask="auto")
    draw_centered_text(
        canvas,
        title,
        x=logo_advance / 2,
        y=25.7 * mm,
        font_size=TITLE_FONT_SIZE,
        max_width=title_width,
    )


def truncate_name(name: str) -> str:
    if len(name) <= MAX_CAPTION_NAME_LENGTH:
        return name
    return f"{name[:MAX_CAPTION_NAME_LENGTH].rstrip()}…"


def draw_label(canvas: Canvas, label: QrLabel) -> None:
    """Draw the label centred on the origin."""
    canvas.setStrokeColor(lightgrey)
    canvas.roundRect(-LABEL_WIDTH / 2, -LABEL_HEIGHT / 2, LABEL_WIDTH, LABEL_HEIGHT, CORNER_RADIUS)
    draw_heading(canvas, f"Desk {label.desk_label}")
    draw_qr_code(canvas, label.qr_token)

    grouped_token = " ".join(wrap(label.qr_token, TOKEN_GROUP_LENGTH))
    draw_centered_text(canvas, grouped_token, y=-26.5 * mm, font_size=11, max_width=TEXT_WIDTH)
    canvas.setFillColor(dimgray)
    caption = f"{truncate_name(label.location_name)} · {truncate_name(label.floor_name)}"
    draw_centered_text(canvas, caption, y=-31.5 * mm, font_size=8, max_width=TEXT_WIDTH)


def compute_label_center(index_on_page: int) -> tuple[float, float]:
    row_index, column_index = divmod(index_on_page, COLUMN_COUNT)
    x = PAGE_WIDTH / 2 + (column_index - (COLUMN_COUNT - 1) / 2) * COLUMN_PITCH
    y = PAGE_HEIGHT / 2 - (row_index - (ROW_COUNT - 1) / 2) * LABEL_HEIGHT
    return x, y


def render_label_pdf(labels: Sequence[QrLabel]) -> bytes:
    output = BytesIO()
    canvas = Canvas(output, pagesize=A4)
    canvas.setTitle("Pindesk desk codes")
    # Fitting to the page would shift the grid off the sheet's labels.
    canvas.setViewerPreference("PrintScaling", "None")
    for start_index in range(0, len(labels), LABELS_PER_PAGE):
        for index_on_page, label in enumerate(labels[start_index : start_index + LABELS_PER_PAGE]):
            canvas.saveState()
            canvas.translate(*compute_label_center(index_on_page))
            draw_label(canvas, label)
            canvas.restoreState()
        canvas.showPage()
    canvas.save()
    return output.getvalue()
