from io import BytesIO

from PIL import Image


def encode_image(size=(40, 40), image_format="PNG", **save_options):
    output = BytesIO()
    Image.new("RGB", size, "teal").save(output, image_format, **save_options)
    return output.getvalue()
