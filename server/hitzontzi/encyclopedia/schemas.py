from pydantic import Field

from hitzontzi.schemas import ApiModel, SearchQuery


class TitleQuery(ApiModel):
    q: SearchQuery


class ImageQuery(ApiModel):
    url: str = Field(max_length=2000)


class ArticleSection(ApiModel):
    heading: str
    html: str


class ArticlePayload(ApiModel):
    title: str
    extract_html: str
    image_url: str | None = Field(description="A Wikimedia URL, to be requested through /images.")
    sections: list[ArticleSection]
    url: str | None = Field(default=None, description="The original article.")
