"""Random friendships, groups, shares and edits, compared with `ReferenceModel` and a full sync."""

from itertools import combinations

from hypothesis import Phase, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from hedgerow.sync import service as sync_service
from tests.access.reference_model import ReferenceModel
from tests.factories import (
    create_friendship,
    create_group,
    create_point,
    create_user,
    generate_id,
    read_json,
    update_point,
)
from tests.sync.point_cache import PointCache

INDEX = st.integers(0, 59)
ROLE = st.sampled_from(["viewer", "editor"])


def choose_item(items, index):
    items = list(items)
    return items[index % len(items)]


class SharingMachine(RuleBasedStateMachine):
    def __init__(self, client):
        super().__init__()
        self.model = ReferenceModel()
        self.users = {user.id: user for user in (create_user(client) for _ in range(3))}
        self.caches = [PointCache(user) for user in self.users.values()]
        self.ever_visible_ids = {user_id: set() for user_id in self.users}
        # Start with something to share, so that short sequences reach shared points too.
        for index in range(3):
            self.toggle_friendship(index)
            self.add_point(index)
            self.add_group(index)
        self.add_point(0)

    @rule(pair_index=INDEX)
    def toggle_friendship(self, pair_index):
        user, other = choose_item(combinations(self.users.values(), 2), pair_index)
        pair = frozenset((user.id, other.id))
        if pair in self.model.friendships:
            read_json(other.delete(f"/friendships/{self.model.friendships[pair]}"))
            self.model.remove_friendship(pair)
        else:
            self.model.friendships[pair] = create_friendship(user, other)["id"]

    def add_group(self, owner_index):
        owner = choose_item(self.users.values(), owner_index)
        members = [
            user for user in self.users.values() if self.model.are_friends(owner.id, user.id)
        ]
        group_id = create_group(owner, members)["id"]
        self.model.group_owners[group_id] = owner.id
        self.model.memberships |= {(group_id, member.id) for member in members}

    @rule(group_index=INDEX)
    def replace_group(self, group_index):
        group_id, owner_id = choose_item(self.model.group_owners.items(), group_index)
        read_json(self.users[owner_id].delete(f"/groups/{group_id}"))
        self.model.remove_group(group_id)
        self.add_group(list(self.users).index(owner_id))

    @rule(group_index=INDEX, member_index=INDEX)
    def toggle_membership(self, group_index, member_index):
        group_id, owner_id = choose_item(self.model.group_owners.items(), group_index)
        member = choose_item(self.users.values(), member_index)
        path = f"/groups/{group_id}/members/{member.id}"
        if (group_id, member.id) in self.model.memberships:
            read_json(member.delete(path))
            self.model.memberships.remove((group_id, member.id))
        elif self.model.are_friends(owner_id, member.id):
            read_json(self.users[owner_id].put(path))
            self.model.memberships.add((group_id, member.id))
        else:
            assert self.users[owner_id].put(path).status_code == 422

    @rule(shares=st.lists(st.tuples(INDEX, INDEX, st.none() | INDEX, ROLE), min_size=1, max_size=4))
    def add_shares(self, shares):
        for owner_index, grantee_index, point_index, role in shares:
            owner = choose_item(self.users.values(), owner_index)
            own_point_ids = [
                key for key, value in self.model.point_owners.items() if value == owner.id
            ]
            is_single_point = own_point_ids and point_index is not None
            point_id = choose_item(own_point_ids, point_index) if is_single_point else None
            self._add_share(owner, grantee_index, point_id, role)

    def _add_share(self, owner, grantee_index, point_id, role):
        grantee_ids = [key for key in self.users if key != owner.id]
        grantee_ids += [key for key, value in self.model.group_owners.items() if value == owner.id]
        grantee_id = choose_item(grantee_ids, grantee_index)
        is_user = grantee_id in self.users
        body = {"id": generate_id(), "role": role, "pointId": point_id}
        body["granteeUserId" if is_user else "granteeGroupId"] = grantee_id

        is_allowed = not is_user or self.model.are_friends(owner.id, grantee_id)
        assert owner.post("/shares", json=body).status_code == (201 if is_allowed else 422)
        if is_allowed:
            self.model.shares[owner.id, grantee_id, point_id] = (body["id"], role)

    @precondition(lambda self: self.model.shares)
    @rule(share_index=INDEX, new_role=st.none() | ROLE)
    def change_or_revoke_share(self, share_index, new_role):
        key, (share_id, _) = choose_item(self.model.shares.items(), share_index)
        owner, path = self.users[key[0]], f"/shares/{share_id}"
        if new_role:
            read_json(owner.patch(path, json={"role": new_role}))
            self.model.shares[key] = (share_id, new_role)
        else:
            read_json(owner.delete(path))
            del self.model.shares[key]

    @rule(owner_index=INDEX)
    def add_point(self, owner_index):
        owner = choose_item(self.users.values(), owner_index)
        self.model.point_owners[create_point(owner)["id"]] = owner.id

    @precondition(lambda self: self.model.point_owners)
    @rule(point_index=INDEX, user_index=INDEX)
    def edit_point(self, point_index, user_index):
        point_id, owner_id = choose_item(self.model.point_owners.items(), point_index)
        user = choose_item(self.users.values(), user_index)
        point = read_json(self.users[owner_id].get(f"/points/{point_id}"))

        response = update_point(user, point, name=generate_id())

        role = self.model.get_role(user.id, point_id)
        assert response.status_code == {"viewer": 403, None: 404}.get(role, 200)

    @precondition(lambda self: self.model.point_owners)
    @rule(point_index=INDEX)
    def delete_point(self, point_index):
        point_id, owner_id = choose_item(self.model.point_owners.items(), point_index)
        read_json(self.users[owner_id].delete(f"/points/{point_id}"))
        self.model.remove_point(point_id)

    @rule(max_page_count=st.sampled_from([1, 1000]))
    def sync_caches(self, max_page_count):
        for cache in self.caches:
            cache.sync(max_page_count)

    @invariant()
    def record_visible_points(self):
        for user_id, point_ids in self.ever_visible_ids.items():
            point_ids.update(self.model.get_roles(user_id))

    def teardown(self):
        for cache in self.caches:
            user, expected_roles = cache.user, self.model.get_roles(cache.user.id)
            synced_points = cache.sync().get_points()
            assert synced_points == PointCache(user).sync().get_points()
            assert {key: role for key, (_, role) in synced_points.items()} == expected_roles
            assert cache.removed_ids <= self.ever_visible_ids[user.id]
            for point_id in self.model.point_owners:
                role = user.get(f"/points/{point_id}").json().get("role")
                assert role == expected_roles.get(point_id)


def test_roles_match_the_model_and_delta_sync_equals_full_sync(client, monkeypatch):
    monkeypatch.setattr(sync_service, "MAX_PAGE_ROW_COUNT", 2)

    run_state_machine_as_test(
        lambda: SharingMachine(client),
        settings=settings(max_examples=10, stateful_step_count=25, phases=[Phase.generate]),
    )
