from typing import Annotated

from pydantic import AfterValidator, Field

from hitzontzi.encyclopedia.image_hosts import IMAGE_HOSTS, is_image_url
from hitzontzi.schemas import ApiModel, SearchQuery


def require_image_host(url: str) -> str:
    if not is_image_url(url):
        raise ValueError(f"must be an HTTPS URL on one of these hosts: {', '.join(IMAGE_HOSTS)}")
    return url


class TitleQuery(ApiModel):
    q: SearchQuery


class ImageQuery(ApiModel):
    url: Annotated[str, Field(max_length=2000), AfterValidator(require_image_host)]


class ArticleSection(ApiModel):
    heading: str
    html: str


class ArticlePayload(ApiModel):
    title: str
    extract_html: str
    image_url: str | None = Field(description="A Wikimedia URL, to be requested through /images.")
    sections: list[ArticleSection]
    url: str | None = Field(default=None, description="The original article.")
