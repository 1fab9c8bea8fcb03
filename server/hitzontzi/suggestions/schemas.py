from typing import Literal
from uuid import UUID, uuid4

from apiflask.fields import UploadFile
from pydantic import Field

from hitzontzi.schemas import ApiModel

Category = Literal["bug", "content", "idea"]


class DeviceInfo(ApiModel):
    app_version: str = Field(max_length=100)
    operating_system: str = Field(max_length=100)
    model: str = Field(max_length=100)
    language: str = Field(max_length=100)


class SuggestionRequest(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="The idempotency key.")
    category: Category
    body: str = Field(min_length=10, max_length=1000)
    include_device_info: bool
    device_info: DeviceInfo | None = None


class ScreenshotRequest(ApiModel):
    screenshot: UploadFile
