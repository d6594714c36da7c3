from concurrent.futures import ThreadPoolExecutor

import pypdfium2
import pytest
import zxingcpp

from pindesk.locations.qr_labels.rendering import QrLabel, render_label_pdf
from tests.bookings.api import get_error
from tests.locations.admin_api import post_desk_batch

NON_ASCII_LABELS = ["Łódź-1", "Δέλτα-2", "Стол-3", "Bàn số 4", "窓側-5", "东区-6", "창가-7"]


def decode_qr_codes(content):
    images = [page.render(scale=2).to_pil() for page in pypdfium2.PdfDocument(content)]
    return sorted(code.text for image in images for code in zxingcpp.read_barcodes(image))


def render_page(desk_label):
    content = render_label_pdf([QrLabel(desk_label, "7KQ4M2XD9RTB5HWN", "Floor 2", "Zürich")])
    [page] = pypdfium2.PdfDocument(content)
    return page


def render_text_lines(desk_label):
    return render_page(desk_label).get_textpage().get_text_bounded().splitlines()


def list_unprintable_names(client, *, floor):
    return client.get(f"/admin/floors/{floor.id}/qr-labels/unprintable-names").json()


def test_floor_pdf_decodes_to_the_token_of_every_desk(admin_client, floor, create_desk):
    expected_tokens = sorted(create_desk().qr_token for _ in range(14))

    response = admin_client.get(f"/admin/floors/{floor.id}/qr-labels")

    assert decode_qr_codes(response.content) == expected_tokens


def test_desk_pdf_decodes_to_that_desk_alone(admin_client, desk, create_desk):
    create_desk()

    response = admin_client.get(f"/admin/desks/{desk.id}/qr-label")

    assert decode_qr_codes(response.content) == [desk.qr_token]


def test_label_names_the_desk_and_groups_the_token():
    assert render_text_lines("C-04") == [
        "Desk C-04",
        "7KQ4 M2XD 9RTB 5HWN",
        "Zürich · Floor 2",
    ]


@pytest.mark.parametrize("label", NON_ASCII_LABELS)
def test_non_ascii_label_is_printed_intact(label):
    assert render_text_lines(label)[0] == f"Desk {label}"


@pytest.mark.parametrize("label", NON_ASCII_LABELS)
def test_non_ascii_label_uses_only_embedded_fonts(label):
    page = render_page(label)

    fonts = [text.get_font() for text in page.get_objects([pypdfium2.raw.FPDF_PAGEOBJ_TEXT])]

    assert {font.is_embedded for font in fonts} == {True}


def test_letters_that_no_font_covers_become_a_question_mark():
    assert render_text_lines("โต๊ะ-3")[0] == "Desk ?-3"


@pytest.mark.parametrize("label", ["مكتب", "שולחן", "โต๊ะ-3", "Plant 🌿"])
def test_label_that_no_font_covers_is_reported(admin_client, floor, create_desk, label):
    create_desk(label=label)

    assert list_unprintable_names(admin_client, floor=floor) == [label]


def test_floor_name_that_no_font_covers_is_reported(admin_client, create_floor):
    floor = create_floor(name="ชั้น 2")

    assert list_unprintable_names(admin_client, floor=floor) == ["ชั้น 2"]


def test_printable_labels_are_not_reported(admin_client, floor):
    post_desk_batch(admin_client, floor=floor, labels=NON_ASCII_LABELS)

    assert list_unprintable_names(admin_client, floor=floor) == []


def test_floor_without_desks_has_no_pdf(admin_client, floor):
    assert get_error(admin_client.get(f"/admin/floors/{floor.id}/qr-labels")) == (404, "notFound")


def test_employee_cannot_download_labels(employee_client, desk):
    assert get_error(employee_client.get(f"/admin/desks/{desk.id}/qr-label")) == (403, "forbidden")


def test_other_requests_are_answered_while_500_labels_render(admin_client, floor):
    for zone in "ABCDE":
        labels = [f"{zone}-{number}" for number in range(100)]
        post_desk_batch(admin_client, floor=floor, labels=labels)
    response_count = 0

    with ThreadPoolExecutor() as executor:
        download = executor.submit(admin_client.get, f"/admin/floors/{floor.id}/qr-labels")
        while not download.done():
            admin_client.get("/me")
            response_count += 1

    assert download.result().status_code == 200
    assert response_count > 20
