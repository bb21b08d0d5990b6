from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class GatewayPayload(BaseModel):
    """A JSON object from an external system, whose keys are in camel case."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, frozen=True)
