import re

BASE_NUMBER = re.compile(r"[0-9]{1,6}")


def parse_base_number(house_number: str) -> int | None:
    """Return the first digits: 12 for "12a" and for "12-14"."""
    match = BASE_NUMBER.search(house_number)
    return int(match[0]) if match else None


def split_house_number(house_number: str) -> list[str]:
    """Return comparable parts: "12 a" equals "12-A", but "4-2" differs from "42"."""
    return re.findall(r"[0-9]+|[^\W\d_]+", house_number.casefold())


def normalize_postcode(postcode: str) -> str:
    return postcode.replace(" ", "").upper()
