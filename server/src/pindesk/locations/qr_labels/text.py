"""Unicode text on a PDF canvas, in embedded fonts, so that no viewer or printer supplies one."""

from functools import cache
from itertools import groupby
from pathlib import Path
from unicodedata import normalize

from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas

FONT_DIRECTORY = Path(__file__).parent / "fonts"
DEFAULT_FONT_NAME = "NotoSans-SemiBold"
# The SC file is a subset with Han ideographs, kana and symbols, and the KR file one with Hangul.
FONT_NAMES = (DEFAULT_FONT_NAME, "NotoSansSC-SemiBold", "NotoSansKR-SemiBold")


@cache
def load_font(font_name: str) -> TTFont:
    font = TTFont(font_name, FONT_DIRECTORY / f"{font_name}.ttf")
    registerFont(font)
    return font


def find_font(character: str) -> TTFont | None:
    """Return the first font that covers `character`, without loading the later ones."""
    for font_name in FONT_NAMES:
        font = load_font(font_name)
        if ord(character) in font.face.charToGlyph:
            return font
    return None


def is_printable(text: str) -> bool:
    return all(find_font(character) for character in normalize("NFC", text))


def split_into_font_runs(text: str) -> list[tuple[TTFont, str]]:
    """Return (font, text) pairs. A run that no font covers becomes one question mark."""
    return [
        (font, "".join(characters)) if font else (load_font(DEFAULT_FONT_NAME), "?")
        for font, characters in groupby(normalize("NFC", text), find_font)
    ]


def measure_text(text: str, *, font_size: float) -> float:
    return sum(font.stringWidth(run, font_size) for font, run in split_into_font_runs(text))


def draw_centered_text(
    canvas: Canvas, text: str, *, x: float = 0, y: float, font_size: float, max_width: float
) -> None:
    """Draw one line centred on `x`, shrunk to `max_width` if it is wider."""
    width = measure_text(text, font_size=font_size)
    scale = max_width / max(width, max_width)

    line = canvas.beginText(x - width * scale / 2, y)
    for font, run in split_into_font_runs(text):
        line.setFont(font.fontName, font_size * scale)
        line.textOut(run)
    canvas.drawText(line)
