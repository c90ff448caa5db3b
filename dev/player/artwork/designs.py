"""Album art designs. Each draws on a square canvas from a palette and a seeded generator."""

import math
from collections.abc import Callable
from random import Random
from typing import NamedTuple

from PIL import Image, ImageDraw, ImageFilter

SIZE = 1200


class Palette(NamedTuple):
    """Five colors, from darkest to lightest."""

    darkest: str
    dark: str
    middle: str
    light: str
    lightest: str


Design = Callable[[Palette, Random], Image.Image]


def create_canvas(color: str) -> Image.Image:
    return Image.new("RGB", (SIZE, SIZE), color)


def create_gradient(top: str, bottom: str) -> Image.Image:
    mask = Image.linear_gradient("L").resize((SIZE, SIZE))
    return Image.composite(create_canvas(bottom), create_canvas(top), mask)


def draw_aura(palette: Palette, random: Random) -> Image.Image:
    # Blurring a small image and enlarging it is far cheaper than a wide blur at full size.
    image = Image.new("RGB", (100, 100), palette.darkest)
    draw = ImageDraw.Draw(image)
    for color, radius in zip(palette[1:], (55, 38, 25, 11), strict=True):
        draw.circle((random.randint(30, 75), random.randint(45, 80)), radius, color)
    image = image.filter(ImageFilter.GaussianBlur(9)).resize((SIZE, SIZE), Image.Resampling.BICUBIC)
    ImageDraw.Draw(image).circle((600, 680), 330, outline=palette.lightest, width=6)
    return image


def draw_hills(palette: Palette, random: Random) -> Image.Image:
    image = create_gradient(palette.dark, palette.lightest)
    draw = ImageDraw.Draw(image)
    draw.circle((random.randint(350, 900), 560), 190, palette.lightest)
    for index, color in enumerate(reversed(palette[:4])):
        phase, period = random.uniform(0, math.tau), random.uniform(130, 260)
        ridge = [
            (
                x,
                660
                + index * 135
                + 60 * math.sin(x / period + phase)
                + 16 * math.sin(x / 61 - phase),
            )
            for x in range(0, SIZE + 1, 8)
        ]
        draw.polygon([*ridge, (SIZE, SIZE), (0, SIZE)], color)
    return image


def draw_halftone(palette: Palette, random: Random) -> Image.Image:
    image = create_canvas(palette.dark)
    draw = ImageDraw.Draw(image)
    for color, offset, falloff in ((palette.middle, 0, 800), (palette.lightest, 25, 480)):
        center = (random.randint(400, 950), random.randint(700, 950))
        for x in range(offset, SIZE + 50, 50):
            for y in range(offset, SIZE + 50, 50):
                radius = 34 * (1 - math.dist((x, y), center) / falloff)
                if radius > 1:
                    draw.circle((x, y), radius, color)
    return image


def draw_tiles(palette: Palette, random: Random) -> Image.Image:
    image = create_canvas(palette.darkest)
    for x in range(0, SIZE, 300):
        for y in range(300, SIZE, 300):
            background, foreground = random.sample(palette, 2)
            tile = Image.new("RGB", (300, 300), background)
            center, radius = random.choice([((0, 0), 300), ((150, 0), 150), ((150, 150), 110)])
            ImageDraw.Draw(tile).circle(center, radius, foreground)
            image.paste(tile.rotate(90 * random.randrange(4)), (x, y))
    return image


def draw_keys(palette: Palette, random: Random) -> Image.Image:
    image = create_canvas(palette.dark)
    draw = ImageDraw.Draw(image)
    for x in range(70, SIZE - 130, 120):
        top = random.randint(360, 760)
        color = random.choice([palette.darkest, *palette[2:]])
        draw.rounded_rectangle((x, top, x + 96, top + random.randint(340, 620)), 48, color)
    return image


def draw_waveforms(palette: Palette, random: Random) -> Image.Image:
    image = create_canvas(palette.darkest)
    draw = ImageDraw.Draw(image)
    for index, baseline in enumerate(range(500, SIZE - 60, 42)):
        peaks = [(random.gauss(600, 170), random.uniform(25, 95)) for _ in range(4)]
        points = [
            (
                x,
                baseline
                - sum(height * math.exp(-(((x - mean) / 55) ** 2)) for mean, height in peaks),
            )
            for x in range(80, SIZE - 79, 8)
        ]
        draw.polygon(points, palette.darkest)
        draw.line(points, palette[2 + index // 6], width=9, joint="curve")
    return image


def draw_lights(palette: Palette, random: Random) -> Image.Image:
    image = create_gradient(palette.darkest, palette.dark)
    for _ in range(34):
        radius = random.randint(50, 170)
        mask = Image.new("L", (radius * 3, radius * 3))
        ImageDraw.Draw(mask).circle((radius * 1.5, radius * 1.5), radius, random.randint(70, 190))
        mask = mask.filter(ImageFilter.BoxBlur(random.randint(1, radius // 6)))
        corner = (random.randint(-200, SIZE - 100), random.randint(260, SIZE - 200))
        image.paste(random.choice(palette[2:]), corner, mask)
    return image


def draw_rays(palette: Palette, random: Random) -> Image.Image:
    image = create_canvas(palette.dark)
    draw = ImageDraw.Draw(image)
    x, y = random.choice([420, 600, 780]), 760
    for angle in range(0, 360, 20):
        draw.pieslice((x - 1500, y - 1500, x + 1500, y + 1500), angle, angle + 10, palette.middle)
    draw.circle((x, y), 330, palette.darkest)
    for radius in range(150, 320, 22):
        draw.circle((x, y), radius, outline=palette.dark, width=3)
    draw.circle((x, y), 115, palette.light)
    draw.circle((x, y), 14, palette.darkest)
    return image


def draw_skyline(palette: Palette, random: Random) -> Image.Image:
    image = create_gradient(palette.darkest, palette.light)
    draw = ImageDraw.Draw(image)
    draw.circle((random.randint(750, 1000), 480), 120, palette.lightest)
    for color, min_top in ((palette.dark, 560), (palette.darkest, 740)):
        left = -random.randint(0, 80)
        while left < SIZE:
            right, top = left + random.choice([110, 150, 190]), min_top + random.randint(0, 240)
            draw.rectangle((left, top, right, SIZE), color)
            for x in range(left + 24, right - 30, 40):
                for y in range(top + 30, SIZE, 56):
                    if random.random() < 0.25:
                        draw.rectangle((x, y, x + 18, y + 28), palette.light)
            left = right + random.randint(0, 24)
    return image


def draw_arches(palette: Palette, random: Random) -> Image.Image:
    image = create_canvas(palette.darkest)
    draw = ImageDraw.Draw(image)
    x = random.choice([600, 850, 1200])
    for index, color in enumerate([*palette[1:], palette.darkest]):
        radius = 540 - index * 100
        draw.circle((x, 880), radius, color)
        draw.rectangle((x - radius, 880, x + radius, SIZE), color)
    return image


def draw_sea(palette: Palette, random: Random) -> Image.Image:
    image = create_gradient(palette.dark, palette.light)
    draw = ImageDraw.Draw(image)
    x = random.randint(420, 780)
    draw.circle((x, 680), 230, palette.lightest)
    draw.rectangle((0, 760, SIZE, SIZE), palette.darkest)
    for y in range(785, SIZE, 36):
        center, half_width = x + random.randint(-50, 50), random.randint(70, 150) + (SIZE - y) // 4
        color = palette.light if y < 960 else palette.middle
        draw.rounded_rectangle((center - half_width, y, center + half_width, y + 14), 7, color)
    return image


DESIGNS: list[Design] = [
    draw_aura,
    draw_hills,
    draw_halftone,
    draw_tiles,
    draw_keys,
    draw_waveforms,
    draw_lights,
    draw_rays,
    draw_skyline,
    draw_arches,
    draw_sea,
]
