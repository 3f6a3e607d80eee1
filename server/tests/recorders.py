from uuid import UUID

from kombu.utils import json
from pydantic import TypeAdapter

from hedgerow.events.schemas import Broadcast, EventDelivery

BROADCAST_ADAPTER = TypeAdapter(Broadcast)
END_MARKER = b"end"


class TaskRecorder:
    def __init__(self, resources, tasks_by_name):
        self.resources = resources
        self.tasks_by_name = tasks_by_name
        self.messages = []

    def record(self, name, args, kwargs, headers):
        self.messages.append(json.dumps([name, args, kwargs]))

    def run_all(self):
        while self.messages:
            name, args, kwargs = json.loads(self.messages.pop(0))
            self.tasks_by_name[name](self.resources, *args, **kwargs)


class EventRecorder:
    def __init__(self, redis, subscription, channel_name):
        self.redis = redis
        self.subscription = subscription
        self.channel_name = channel_name
        self.deliveries = []
        subscription.subscribe(channel_name)
        subscription.get_message(timeout=5)

    def get_events(self, user):
        """Return the JSON of the events sent to `user` since the last `clear`."""
        self._read_published_messages()
        return [
            delivery.event.model_dump(mode="json", exclude_none=True)
            for delivery in self.deliveries
            if UUID(user.id) in delivery.user_ids
        ]

    def get_types(self, user):
        return [event["type"] for event in self.get_events(user)]

    def clear(self):
        self._read_published_messages()
        self.deliveries.clear()

    def _read_published_messages(self):
        self.redis.publish(self.channel_name, END_MARKER)
        while (data := self.subscription.get_message(timeout=5)["data"]) != END_MARKER:
            broadcast = BROADCAST_ADAPTER.validate_json(data)
            if isinstance(broadcast, EventDelivery):
                self.deliveries.append(broadcast)
