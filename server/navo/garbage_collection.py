import gc

ALLOCATIONS_PER_COLLECTION = 20_000


def tune_garbage_collection() -> None:
    """Call it after start-up: each full collection would scan the objects that the imports made."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)
