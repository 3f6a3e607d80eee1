from dataclasses import dataclass, field

from tests.factories import read_json


def fetch_sync_page(user, owner_id, cursor=None):
    params = {"cursor": cursor} if cursor else {}
    return read_json(user.get(f"/owners/{owner_id}/points", params=params))


@dataclass
class OwnerCache:
    points: dict = field(default_factory=dict)
    roles: dict = field(default_factory=dict)
    cursor: str | None = None


class PointCache:
    """The phone's side of the sync protocol."""

    def __init__(self, user):
        self.user = user
        self.owners = {}
        self.removed_ids = set()

    def sync(self, max_page_count=1000):
        """Bring the cache up to date, or stop after `max_page_count` pages of each owner."""
        owners = read_json(self.user.get("/owners"))["items"]
        self.owners = {owner["id"]: self.owners.get(owner["id"], OwnerCache()) for owner in owners}
        for owner in owners:
            cache = self.owners[owner["id"]]
            has_more = cache.cursor != owner["syncCursor"]
            for _ in range(max_page_count):
                if not has_more:
                    break
                page = fetch_sync_page(self.user, owner["id"], cache.cursor)
                self._apply_page(cache, page)
                has_more = page["hasMore"]
        return self

    def get_points(self):
        """Return each point and its role, by id."""
        return {
            point_id: (point, cache.roles[point_id])
            for cache in self.owners.values()
            for point_id, point in cache.points.items()
        }

    def _apply_page(self, cache, page):
        if page["isReset"]:
            cache.points.clear()
        for point in page["points"]:
            cache.points[point["id"]] = point
            cache.roles[point["id"]] = page["pointRoles"].get(point["id"], page["role"])
        for point_id in page["removedIds"]:
            cache.points.pop(point_id, None)
        self.removed_ids.update(page["removedIds"])
        cache.cursor = page["syncCursor"]
