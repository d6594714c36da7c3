import pytest

from pindesk.models import UserStatus


@pytest.fixture
def get_page(admin_client):
    return lambda **query: admin_client.get("/admin/users", params=query).json()


def get_names(page):
    return [user["name"] for user in page["items"]]


def test_employee_cannot_list_users(employee_client):
    assert employee_client.get("/admin/users").status_code == 403


def test_users_are_sorted_by_name_ignoring_case_and_accents(create_user, get_page):
    for name in ["Zoe Park", "Émile Roux", "bea Cole"]:
        create_user(name=name)

    assert get_names(get_page()) == ["Adam Novak", "bea Cole", "Émile Roux", "Zoe Park"]


@pytest.mark.parametrize("search", ["zoe", " MÜLLER  zoë ", "zm@example"])
def test_search_matches_name_or_email(create_user, get_page, search):
    create_user(name="Zoë Müller", email="zm@example.com")

    assert get_names(get_page(search=search)) == ["Zoë Müller"]


@pytest.mark.parametrize("search", ["%", "_", "\\"])
def test_search_has_no_wildcards(get_page, search):
    assert get_names(get_page(search=search)) == []


def test_role_filter_leaves_out_other_roles(employee, get_page):
    assert get_names(get_page(role="admin")) == ["Adam Novak"]


def test_status_filter_leaves_out_other_statuses(create_user, get_page):
    create_user(name="Dora Lane", status=UserStatus.DISABLED)

    assert get_names(get_page(status="disabled")) == ["Dora Lane"]


def test_pages_list_each_user_once_despite_equal_names(create_user, get_page):
    for _ in range(52):
        create_user(name="Sam Lee")

    first_page = get_page()
    second_page = get_page(cursor=first_page["nextCursor"])

    user_ids = [user["id"] for user in first_page["items"] + second_page["items"]]
    assert (len(user_ids), len(set(user_ids)), second_page["nextCursor"]) == (53, 53, None)


def test_total_count_covers_all_pages_of_a_search(create_user, get_page):
    for _ in range(51):
        create_user(name="Sam Lee")

    assert get_page(search="sam")["totalCount"] == 51
