"""How a place name is keyed and weighted, shared by the loader and the search."""

from hedgerow.core.search_keys import build_search_key
from hedgerow.places.models import MAX_KEY_BYTES

# A match on a place's own name counts as much as one on an alternate name of a place this many
# times larger.
PRIMARY_NAME_FACTOR = 50
TIER_MINIMUM_WEIGHTS = (3_000_000, 300_000, 30_000, 0)
TIERS = range(len(TIER_MINIMUM_WEIGHTS))


def build_place_key(name: str) -> bytes:
    """Return the UTF-8 search key of `name`, in which a hyphen equals a space."""
    return build_search_key(name.replace("-", " ")).encode()[:MAX_KEY_BYTES]


def compute_weight(population: int, is_primary_name: bool) -> int:
    # Many villages have a recorded population of 0.
    return (population + 1) * (PRIMARY_NAME_FACTOR if is_primary_name else 1)


def find_tier(weight: int) -> int:
    return sum(weight < minimum for minimum in TIER_MINIMUM_WEIGHTS)
