"""Unicode text on a PDF canvas. The PDF standard fonts cover only Western European letters."""

from itertools import groupby
from pathlib import Path
from unicodedata import normalize

from reportlab.pdfbase.cidfonts import UnicodeCIDFont
from reportlab.pdfbase.pdfmetrics import registerFont, stringWidth
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas

EMBEDDED_FONT = TTFont("NotoSans", Path(__file__).parent / "fonts" / "NotoSans-SemiBold.ttf")
# The PDF viewer supplies these fonts. Each covers the characters of one national encoding.
CJK_FONT_NAMES_BY_ENCODING = {
    "shift_jis": "HeiseiKakuGo-W5",
    "gbk": "STSong-Light",
    "cp949": "HYGothic-Medium",
}

registerFont(EMBEDDED_FONT)
for cjk_font_name in CJK_FONT_NAMES_BY_ENCODING.values():
    registerFont(UnicodeCIDFont(cjk_font_name))


def find_font_name(character: str) -> str | None:
    if ord(character) in EMBEDDED_FONT.face.charToGlyph:
        return EMBEDDED_FONT.fontName
    for encoding, font_name in CJK_FONT_NAMES_BY_ENCODING.items():
        if character.encode(encoding, errors="ignore"):
            return font_name
    return None


def is_printable(text: str) -> bool:
    return all(find_font_name(character) for character in normalize("NFC", text))


def split_into_font_runs(text: str) -> list[tuple[str, str]]:
    """Return (font name, text) pairs. A run that no font covers becomes one question mark."""
    return [
        (font_name, "".join(characters)) if font_name else (EMBEDDED_FONT.fontName, "?")
        for font_name, characters in groupby(normalize("NFC", text), find_font_name)
    ]


def measure_text(text: str, *, font_size: float) -> float:
    runs = split_into_font_runs(text)
    return sum(stringWidth(run, font_name, font_size) for font_name, run in runs)


def draw_centered_text(
    canvas: Canvas, text: str, *, x: float = 0, y: float, font_size: float, max_width: float
) -> None:
    """Draw one line centred on `x`, shrunk to `max_width` if it is wider."""
    width = measure_text(text, font_size=font_size)
    scale = max_width / max(width, max_width)

    line = canvas.beginText(x - width * scale / 2, y)
    for font_name, run in split_into_font_runs(text):
        line.setFont(font_name, font_size * scale)
        line.textOut(run)
    canvas.drawText(line)
