from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from hedgerow.core.database import POOL_SIZE, commit_transaction
from hedgerow.core.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    return cast(Resources, connection.app.state.resources)


AppResources = Annotated[Resources, Depends(get_resources)]


async def get_session(resources: AppResources) -> AsyncIterator[Session]:
    session = resources.create_session()
    try:
        yield session
        await run_in_threadpool(commit_transaction, session)
    except BaseException:
        await run_in_threadpool(session.close)
        raise


# `scope="function"` commits before the response is sent. `max_concurrency` makes excess requests
# wait without a thread; otherwise they fill the thread pool while waiting for a connection.
DatabaseSession = Annotated[
    Session, Depends(get_session, scope="function", max_concurrency=POOL_SIZE)
]
