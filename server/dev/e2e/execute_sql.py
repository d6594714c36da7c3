"""Usage: python -m dev.e2e.execute_sql DATABASE_URL STATEMENT...

Playwright runs this before each test, so it avoids the import time of the application.
"""

import asyncio
import sys

import asyncpg


async def execute_statements(database_url: str, *statements: str) -> None:
    async with asyncpg.create_pool(database_url, min_size=1) as pool:
        for statement in statements:
            await pool.execute(statement)


if __name__ == "__main__":
    asyncio.run(execute_statements(*sys.argv[1:]))
