from jukepin.schemas import ApiModel


class ArtworkUpload(ApiModel):
    artwork_url: str
