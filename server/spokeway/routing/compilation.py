"""Compilation of the loops that run for each request.

A compiled function takes numbers, arrays and named tuples, and does not check array bounds. Each
new combination of argument types compiles it again, so callers keep their dtypes constant.
"""

import hashlib
import os
from collections.abc import Callable
from pathlib import Path
from typing import Any, TypeVar, cast

import numba

PACKAGE_DIRECTORY = Path(__file__).parent

Function = TypeVar("Function", bound=Callable[..., Any])


def get_cache_directory() -> Path:
    """numba notices changes to a function's own file only, not to what it uses from others."""
    sources = b"".join(path.read_bytes() for path in sorted(PACKAGE_DIRECTORY.glob("*.py")))
    root = Path(os.environ.get("NUMBA_CACHE_DIR") or PACKAGE_DIRECTORY / "__pycache__")
    return root / hashlib.sha256(sources).hexdigest()[:16]


numba.config.CACHE_DIR = str(get_cache_directory())  # type: ignore[attr-defined]


def compile_function(function: Function) -> Function:
    return cast(Function, numba.njit(function, cache=True, error_model="numpy"))
