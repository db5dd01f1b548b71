import io

from PIL import Image


def encode_image(image=None, image_format="JPEG", **options):
    output = io.BytesIO()
    (image or Image.new("RGB", (64, 48), "peru")).save(output, image_format, **options)
    return output.getvalue()
