"""The access rules, written as plainly as possible and with no code of the server."""

from dataclasses import dataclass, field


@dataclass
class ReferenceModel:
    friendships: dict = field(default_factory=dict)  # {frozenset of two users: id}
    point_owners: dict = field(default_factory=dict)  # {point: owner}
    group_owners: dict = field(default_factory=dict)  # {group: owner}
    memberships: set = field(default_factory=set)  # {(group, user)}
    shares: dict = field(
        default_factory=dict
    )  # {(owner, user or group, point or None): (id, role)}

    def are_friends(self, user_id, other_id):
        return frozenset((user_id, other_id)) in self.friendships

    def get_role(self, user_id, point_id):
        if self.point_owners[point_id] == user_id:
            return "owner"
        roles = {
            role
            for (owner_id, grantee_id, shared_point_id), (_, role) in self.shares.items()
            if owner_id == self.point_owners[point_id]
            and shared_point_id in (None, point_id)
            and (grantee_id == user_id or (grantee_id, user_id) in self.memberships)
        }
        return next((role for role in ("editor", "viewer") if role in roles), None)

    def get_roles(self, user_id):
        roles = {point_id: self.get_role(user_id, point_id) for point_id in self.point_owners}
        return {point_id: role for point_id, role in roles.items() if role}

    def remove_friendship(self, pair):
        del self.friendships[pair]
        self.shares = {key: share for key, share in self.shares.items() if set(key[:2]) != pair}
        self.memberships = {
            (group_id, user_id)
            for group_id, user_id in self.memberships
            if {self.group_owners[group_id], user_id} != pair
        }

    def remove_group(self, group_id):
        del self.group_owners[group_id]
        self.memberships = {entry for entry in self.memberships if group_id not in entry}
        self.shares = {key: share for key, share in self.shares.items() if group_id not in key}

    def remove_point(self, point_id):
        del self.point_owners[point_id]
        self.shares = {key: share for key, share in self.shares.items() if point_id not in key}
