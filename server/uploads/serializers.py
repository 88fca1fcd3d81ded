"""The request headers of tus 1.0."""

import base64
from typing import Any

from rest_framework import serializers


class UploadMetadataSerializer(serializers.Serializer):
    """Reads `key base64(value),key base64(value)`."""

    fileType = serializers.CharField(source="file_type", max_length=32)
    jobId = serializers.UUIDField(source="job_id", required=False)
    sessionId = serializers.UUIDField(source="session_id", required=False)

    def to_internal_value(self, data: str) -> Any:
        pairs = (pair.strip().partition(" ") for pair in data.split(","))
        try:
            metadata = {key: base64.b64decode(value, validate=True).decode() for key, _, value in pairs}
        except ValueError as error:
            raise serializers.ValidationError("A value is not Base64-encoded UTF-8.") from error
        return super().to_internal_value(metadata)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("job_id" in attrs) == ("session_id" in attrs):
            raise serializers.ValidationError("Exactly one of jobId and sessionId is required.")
        return {**attrs, "file_type": attrs["file_type"].lower()}


class CreationHeadersSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        return {
            "Upload-Length": serializers.IntegerField(source="length", min_value=0),
            "Upload-Metadata": UploadMetadataSerializer(source="*"),
        }


class ChunkHeadersSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        return {"Upload-Offset": serializers.IntegerField(source="upload_offset", min_value=0)}
