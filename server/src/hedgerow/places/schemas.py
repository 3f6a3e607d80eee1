from typing import Annotated

from pydantic import Field, StringConstraints

from hedgerow.core.schemas import Schema

PlaceQuery = Annotated[str, StringConstraints(max_length=200)]


class Place(Schema):
    name: str
    lat: float
    lng: float
    region: str = Field(description="The region, if known, and the country: 'Bavaria, Germany'.")
