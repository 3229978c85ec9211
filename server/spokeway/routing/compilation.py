"""Compilation of the loops that run for each request.

A compiled function takes numbers, arrays and named tuples, and does not check array bounds. Each
new combination of argument types compiles it again, so callers keep their dtypes constant.
"""

import hashlib
import os
from collections.abc import Callable
from contextlib import suppress
from pathlib import Path
from typing import Any, TypeVar, cast

import numba

PACKAGE_DIRECTORY = Path(__file__).parent

Function = TypeVar("Function", bound=Callable[..., Any])


def get_cache_directory() -> Path:
    """Name the directory after what numba's own cache key omits.

    That key covers a function's file, but neither what it uses from other files nor the bounds
    checks. Compiled functions therefore stay in this package's top-level modules.
    """
    sources = b"".join(path.read_bytes() for path in sorted(PACKAGE_DIRECTORY.glob("*.py")))
    digest = hashlib.sha256(sources + os.environ.get("NUMBA_BOUNDSCHECK", "").encode())
    root = Path(os.environ.get("NUMBA_CACHE_DIR") or PACKAGE_DIRECTORY / "__pycache__")
    return root / digest.hexdigest()[:16]


def configure_cache(directory: Path) -> bool:
    """Return False if `directory` is not writable.

    numba would then fall back to a directory that keeps outdated machine code after an upgrade.
    """
    numba.config.CACHE_DIR = str(directory)  # type: ignore[attr-defined]
    with suppress(OSError):
        directory.mkdir(parents=True, exist_ok=True)
    return os.access(directory, os.W_OK)


OPTIONS: dict[str, Any] = {"cache": configure_cache(get_cache_directory()), "error_model": "numpy"}


def compile_function(function: Function) -> Function:
    return cast(Function, numba.njit(function, **OPTIONS))


def compile_inline(function: Function) -> Function:
    """For the innermost loop, where a call would cost more than the function's body."""
    return cast(Function, numba.njit(function, inline="always", **OPTIONS))


def compile_without_gil(function: Function) -> Function:
    """For a long call, during which the worker's other threads should run."""
    return cast(Function, numba.njit(function, nogil=True, **OPTIONS))
