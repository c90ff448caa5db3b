"""Invented venues, positioned by their offset from the seed's center."""

import math
from dataclasses import dataclass
from uuid import UUID, uuid5

from dev.backend.seed import catalog
from dev.player.config import PlayerConfig, Playlist, Schedule, Slot, VenueMode

VENUE_ID_NAMESPACE = UUID("2100df07-ec0f-41df-97ac-749fcba34b05")
METERS_PER_DEGREE = 111_195
DAILY = (1, 2, 3, 4, 5, 6, 7)
WEEKEND = (5, 6)


@dataclass(frozen=True)
class WeeklySlot:
    weekdays: tuple[int, ...]
    start_time: str
    end_time: str
    playlist: Playlist


@dataclass(frozen=True)
class SeedVenue:
    slug: str
    name: str
    address_line: str
    mode: VenueMode
    north_m: int
    east_m: int
    slots: list[WeeklySlot]

    @property
    def id(self) -> UUID:
        """Equal in every database, so the cover that the app derives from it is too."""
        return uuid5(VENUE_ID_NAMESPACE, self.slug)

    @property
    def player_key(self) -> str:
        return f"dev-{self.slug}"

    def calculate_position(self, center_lat: float, center_lng: float) -> tuple[float, float]:
        lat = center_lat + self.north_m / METERS_PER_DEGREE
        lng = center_lng + self.east_m / (METERS_PER_DEGREE * math.cos(math.radians(center_lat)))
        return round(lat, 6), round((lng + 180) % 360 - 180, 6)

    def build_player_config(self, time_zone: str) -> PlayerConfig:
        playlists = {slot.playlist.id: slot.playlist for slot in self.slots}
        slots = [
            Slot(
                weekday=weekday,
                start_time=slot.start_time,
                end_time=slot.end_time,
                playlist_id=slot.playlist.id,
            )
            for slot in self.slots
            for weekday in slot.weekdays
        ]
        return PlayerConfig(
            slug=self.slug,
            player_key=self.player_key,
            tracks=catalog.TRACKS,
            playlists=list(({catalog.STAFF_PICKS.id: catalog.STAFF_PICKS} | playlists).values()),
            schedule=Schedule(time_zone=time_zone, slots=slots),
        )


# The first three never close, so the center always has a free and a paid venue in check-in range
# and an online venue out of range. The Gull's Nest and Cellar Door share one coordinate.
# fmt: off
VENUES = [
    SeedVenue("harbour-lounge", "Harbour Lounge", "14 Welsh Back, Bristol", "free", 85, 85, [
        WeeklySlot(DAILY, "05:00", "15:00", catalog.SLOW_MORNINGS),
        WeeklySlot(DAILY, "15:00", "23:00", catalog.SUNSET_SOUL),
        WeeklySlot(DAILY, "23:00", "05:00", catalog.LATE_DISCO),
    ]),
    SeedVenue("copper-fox", "The Copper Fox", "27 Prince Street, Bristol", "paid", -110, -190, [
        WeeklySlot(DAILY, "04:00", "18:00", catalog.STAFF_PICKS),
        WeeklySlot(DAILY, "18:00", "04:00", catalog.FLOOR_FILLERS),
    ]),
    SeedVenue("cafe-electrique", "Café Électrique", "61 Park Street, Bristol", "paid", 430, -675, [
        WeeklySlot(DAILY, "07:00", "19:00", catalog.LOCAL_HEROES),
        WeeklySlot(DAILY, "19:00", "07:00", catalog.DEEP_HOUSE),
    ]),
    SeedVenue("old-lantern", "The Old Lantern", "8 Corn Street, Bristol", "free", 340, -80, [
        WeeklySlot(DAILY, "12:00", "18:00", catalog.PUB_CLASSICS),
        WeeklySlot(DAILY, "18:00", "22:00", catalog.INDIE_HOURS),
    ]),
    SeedVenue("gulls-nest", "The Gull’s Nest", "3 Redcliff Street, Bristol", "free", -60, 390, [
        WeeklySlot(DAILY, "16:00", "01:00", catalog.TROPICAL_HEAT),
    ]),
    SeedVenue("cellar-door", "Cellar Door", "3 Redcliff Street, Bristol", "paid", -60, 390, [
        WeeklySlot((3, 4, 5, 6), "20:00", "02:00", catalog.CELLAR_JAZZ),
    ]),
    SeedVenue("rope-and-anchor", "Rope & Anchor", "40 Wapping Road, Bristol", "free", -470, -150, [
        WeeklySlot(DAILY, "11:00", "20:00", catalog.PUB_CLASSICS),
        WeeklySlot(DAILY, "20:00", "00:00", catalog.INDIE_HOURS),
    ]),
    SeedVenue("cafe-brond", "Café Brønd", "19 Victoria Street, Bristol", "free", 210, 520, [
        WeeklySlot(DAILY, "07:30", "17:00", catalog.SLOW_MORNINGS),
    ]),
    SeedVenue("low-frequency", "Low Frequency", "72 Stokes Croft, Bristol", "paid", 1290, 330, [
        WeeklySlot(WEEKEND, "22:00", "02:00", catalog.BASS_CULTURE),
        WeeklySlot((6, 7), "02:00", "05:00", catalog.DEEP_HOUSE),
    ]),
    SeedVenue("paper-tiger", "Paper Tiger Social", "88 Stokes Croft, Bristol", "free", 1350, 360, [
        WeeklySlot(DAILY, "17:00", "21:00", catalog.LOCAL_HEROES),
        WeeklySlot(DAILY, "21:00", "03:00", catalog.BASS_CULTURE),
    ]),
    SeedVenue("marmalade", "Marmalade Rooms", "5 Jamaica Street, Bristol", "paid", 1270, 260, [
        WeeklySlot((4, 5, 6), "21:00", "03:00", catalog.LATE_DISCO),
    ]),
    SeedVenue("signal-box", "The Signal Box", "2 Station Approach, Bristol", "free", -190, 900, []),
]
# fmt: on
