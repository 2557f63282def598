from base64 import b64encode
from io import BytesIO
from math import cos, sin

from PIL import Image, ImageDraw


def encode_png_data_uri(image: Image.Image) -> str:
    output = BytesIO()
    image.save(output, "PNG")
    return f"data:image/png;base64,{b64encode(output.getvalue()).decode()}"


def draw_signature() -> str:
    """Return a looping stroke on a transparent background, as a signature pad sends it."""
    image = Image.new("RGBA", (640, 320))
    points = [
        (
            70 + step * 1.6 + 26 * cos(step / 7),
            160 + (95 - step / 4) * sin(step / 7) * cos(step / 45),
        )
        for step in range(300)
    ]
    ImageDraw.Draw(image).line(points, fill="black", width=4, joint="curve")
    return encode_png_data_uri(image)
