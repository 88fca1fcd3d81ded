"""Turns every failure into the one error shape."""

import json
import logging
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions

from common.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

CODE_BY_DRF_STATUS = {
    401: ErrorCode.UNAUTHORIZED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    415: ErrorCode.UNSUPPORTED_TYPE,
}


def build_error_response(error: ApiError) -> JsonResponse:
    response = JsonResponse({"code": error.code, "detail": error.detail}, status=error.status, headers=error.headers)
    if error.code == ErrorCode.UNAUTHORIZED:
        response["WWW-Authenticate"] = "Bearer"
    return response


def handle_exception(exception: Exception, context: dict[str, Any]) -> JsonResponse | None:
    error = convert_exception(exception)
    return build_error_response(error) if error else None


def convert_exception(exception: Exception) -> ApiError | None:
    match exception:
        case ApiError():
            return exception
        case exceptions.ValidationError():
            return ApiError(ErrorCode.INVALID_REQUEST, json.dumps(exception.detail))
        case exceptions.APIException():
            code = CODE_BY_DRF_STATUS.get(exception.status_code, ErrorCode.INVALID_REQUEST)
            return ApiError(code, str(exception.detail))
        case RequestDataTooBig():
            return ApiError(ErrorCode.REQUEST_TOO_LARGE, str(exception))
        case OperationalError() | InterfaceError():
            logger.error("Database request failed: %s", exception)
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable")
    return None


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.INVALID_REQUEST, "Malformed request"))


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.NOT_FOUND, "No route matches this path"))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.SERVER_ERROR, "Unexpected server error"))
