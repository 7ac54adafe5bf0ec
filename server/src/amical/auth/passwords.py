"""Password hashing, off the event loop."""

import asyncio
import os
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

# Plain bcrypt ignores everything after 72 bytes.
crypt_context = CryptContext(schemes=["bcrypt_sha256"])
# A hash takes a core for 0.3 s, so half of the cores stay free for other requests.
_executor = ThreadPoolExecutor(max_workers=max(1, (os.cpu_count() or 1) // 2))


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(
        _executor, crypt_context.hash, unicodedata.normalize("NFKC", password)
    )


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether `password` matches. A `password_hash` of None takes as long, and fails."""
    return await asyncio.get_running_loop().run_in_executor(
        _executor, crypt_context.verify, unicodedata.normalize("NFKC", password), password_hash
    )
