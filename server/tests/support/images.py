from io import BytesIO

from PIL import Image


def encode_image(image, image_format="PNG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))
