from typing import Annotated

from fastapi import Depends, Request


async def get_client_ip_address(request: Request) -> str:
    """Uvicorn has already applied the X-Forwarded-For header of a trusted proxy."""
    return request.client.host if request.client else ""


ClientIpAddress = Annotated[str, Depends(get_client_ip_address)]
