from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, StrictBool, StringConstraints

from hitzontzi.schemas import ApiModel, reject_nul

Category = Literal["bug", "content", "idea"]
SuggestionBody = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=10, max_length=1000),
    AfterValidator(reject_nul),
]
DeviceInfoValue = Annotated[str, Field(max_length=100), AfterValidator(reject_nul)]


class DeviceInfo(ApiModel):
    app_version: DeviceInfoValue
    operating_system: DeviceInfoValue
    model: DeviceInfoValue
    language: DeviceInfoValue


class SuggestionRequest(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="The idempotency key.")
    category: Category
    body: SuggestionBody
    include_device_info: StrictBool
    device_info: DeviceInfo | None = Field(
        default=None, description="Stored only if `includeDeviceInfo` is true."
    )
