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


def select_font_name(character: str) -> str:
    if ord(character) not in EMBEDDED_FONT.face.charToGlyph:
        for encoding, font_name in CJK_FONT_NAMES_BY_ENCODING.items():
            if character.encode(encoding, errors="ignore"):
                return font_name
    return EMBEDDED_FONT.fontName


def draw_centered_text(
    canvas: Canvas, text: str, *, y: float, font_size: float, max_width: float
) -> None:
    """Draw one line centred on x = 0, shrunk to `max_width` if it is wider."""
    runs = [
        (font_name, "".join(characters))
        for font_name, characters in groupby(normalize("NFC", text), select_font_name)
    ]
    width = sum(stringWidth(run, font_name, font_size) for font_name, run in runs)
    scale = max_width / max(width, max_width)
    line = canvas.beginText(-width * scale / 2, y)
    for font_name, run in runs:
        line.setFont(font_name, font_size * scale)
        line.textOut(run)
    canvas.drawText(line)
