from typing import Literal

Language = Literal["en", "nb"]
