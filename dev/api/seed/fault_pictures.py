"""Drawings that stand in for residents' photos of faults."""

from collections.abc import Callable
from io import BytesIO

from PIL import Image
from PIL.ImageDraw import Draw, ImageDraw

PICTURE_SIZE = 900
TILE_SIZE = 180

DrawFunction = Callable[[ImageDraw], None]


def draw_leaking_pipe(canvas: ImageDraw) -> None:
    canvas.rounded_rectangle((120, -100, 620, 170), radius=90, fill="#FAFAFA")
    pipe_points = [(370, 170), (370, 500), (560, 500), (560, 330), (900, 330)]
    canvas.line(pipe_points, fill="#7D8A94", width=84, joint="curve")
    for top in (570, 670):
        canvas.ellipse((435, top, 480, top + 65), fill="#3D9BE9")
    canvas.ellipse((230, 780, 700, 870), fill="#3D9BE9")


def draw_wet_cabinet(canvas: ImageDraw) -> None:
    for left in (110, 460):
        canvas.rounded_rectangle((left, 70, left + 330, 650), radius=16, fill="#A9744A")
    for left in (385, 490):
        canvas.rounded_rectangle((left, 240, left + 25, 400), radius=12, fill="#EFEFEF")
    canvas.ellipse((160, 670, 690, 820), fill="#6DB6F0")


def draw_burnt_meter(canvas: ImageDraw) -> None:
    canvas.rounded_rectangle((220, 130, 680, 770), radius=36, fill="#58626B")
    canvas.rounded_rectangle((290, 210, 610, 360), radius=14, fill="#BFE3B4")
    canvas.ellipse((380, 450, 660, 720), fill="#22262A")
    canvas.line([(560, 470), (480, 590), (570, 590), (490, 710)], fill="#FFC531", width=26)


def render_picture(draw_fault: DrawFunction) -> bytes:
    image = Image.new("RGB", (PICTURE_SIZE, PICTURE_SIZE), "#D9DFE2")
    canvas = Draw(image)
    for offset in range(0, PICTURE_SIZE, TILE_SIZE):
        canvas.line((offset, 0, offset, PICTURE_SIZE), fill="#C2CACF", width=6)
        canvas.line((0, offset, PICTURE_SIZE, offset), fill="#C2CACF", width=6)
    draw_fault(canvas)
    output = BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()
