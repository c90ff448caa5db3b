from jukepin.schemas import ApiModel, ItemList


class Place(ApiModel):
    name: str
    region: str
    country_code: str
    lat: float
    lng: float


class PlaceList(ItemList[Place]):
    pass
