import pytest

from jukepin.library.metadata import build_artist_keys, build_genre_keys
from jukepin.library.schemas import TrackInput


def parse_track(**fields):
    return TrackInput.model_validate({"id": "t1", "title": "Saltwater", **fields})


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("  Neon Rain\t\n", "Neon Rain"),
        ("\ufeffNeon Rain\x00\x00", "Neon Rain"),
        ("Neon\x00Rain", "Neon Rain"),
        ("Neon\r\nRain", "Neon Rain"),
        ("Neon Rain \ud83c", "Neon Rain"),
        (1999, "1999"),
        pytest.param("é" * 501, "é" * 500, id="too long"),
        pytest.param(" " * 600 + "Neon Rain", "Neon Rain", id="long padding"),
    ],
    ids=ascii,
)
def test_repairs_a_title(title, expected):
    assert parse_track(title=title).title == expected


@pytest.mark.parametrize("field", ["artist", "genre"])
@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (None, ""),
        (" \x00", ""),
        (False, ""),
        ({"name": "Ska"}, ""),
        ("Ska\x00Dub\x00", "Ska; Dub"),
        (["Ska", None, " Dub "], "Ska; Dub"),
        pytest.param(["a" * 400, "b" * 400], "a" * 400 + "; " + "b" * 98, id="too long"),
    ],
)
def test_repairs_an_artist_or_a_genre(field, value, expected):
    assert getattr(parse_track(**{field: value}), field) == expected


@pytest.mark.parametrize(
    ("duration", "expected"), [(200, 200), (200.4, 200), (200.5, 201), ("215", 215)]
)
def test_rounds_a_duration(duration, expected):
    assert parse_track(durationSec=duration).duration_sec == expected


@pytest.mark.parametrize(
    "duration", [None, 0, -5, float("nan"), float("inf"), 215_000, 10**400, "3:35", True, []]
)
def test_an_impossible_duration_is_unknown(duration):
    assert parse_track(durationSec=duration).duration_sec == 0


@pytest.mark.parametrize(
    "url",
    [
        "http://covers.example/a.jpg",
        "file:///C:/Music/a.jpg",
        "//covers.example/a.jpg",
        "/player/venue",
        "https://",
        "https://covers.example/\x00",
        pytest.param("https://covers.example/" + "a" * 2048, id="too long"),
        "",
        42,
    ],
)
def test_drops_an_artwork_url_that_is_neither_https_nor_an_upload(url):
    assert parse_track(artworkUrl=url).artwork_url is None


def test_encodes_the_spaces_of_an_https_artwork_url():
    track = parse_track(artworkUrl=" https://covers.example/Neon Rain.jpg ")

    assert track.artwork_url == "https://covers.example/Neon%20Rain.jpg"


@pytest.mark.parametrize(
    "artist",
    [
        "Mara feat. Otto",
        "Mara FEAT Otto",
        "Mara Ft. Otto",
        "Mara Featuring Otto",
        "Mara (feat. Otto)",
        "Mara / Otto",
        "Mara;Otto",
    ],
)
def test_splits_an_artist_into_components(artist):
    assert {"mara", "otto"} < set(build_artist_keys(artist))


@pytest.mark.parametrize(
    ("artist", "expected"),
    [
        ("AM/PM", "ampm"),
        ("Mara & Otto", "maraotto"),
        ("Mara, Otto", "maraotto"),
        ("Little Feat", "littlefeat"),
        ("Soft. Cell", "softcell"),
        ("!!!", "!!!"),
    ],
)
def test_keeps_an_artist_whole(artist, expected):
    assert build_artist_keys(artist) == [expected]


@pytest.mark.parametrize(
    ("genre", "expected"),
    [
        ("Funk; Soul", ["funk", "funksoul", "soul"]),
        ("Funk,Soul", ["funk", "funksoul", "soul"]),
        ("R&B/Soul", ["rb", "rbsoul", "soul"]),
        ("Drum & Bass", ["drumbass"]),
        ("", []),
    ],
)
def test_a_genre_matches_whole_and_by_component(genre, expected):
    assert build_genre_keys(genre) == expected
