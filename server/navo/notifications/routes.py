import uuid

from navo.accounts.authentication import (
    create_user_blueprint,
    get_current_session,
)
from navo.notifications import service
from navo.notifications.models import Notification
from navo.notifications.push import store_push_token
from navo.notifications.schemas import (
    NotificationPageSchema,
    NotificationReadRequestSchema,
    PushTokenSchema,
)
from navo.pagination import Cursor, Page, PageQuerySchema

blueprint = create_user_blueprint("notifications")


@blueprint.put("/push-token")
@blueprint.arguments(PushTokenSchema, as_kwargs=True)
@blueprint.response(204)
def set_push_token(token: str) -> None:
    """Store the device's APNs or FCM token until this session ends."""
    store_push_token(get_current_session(), token)


@blueprint.get("/notifications")
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, NotificationPageSchema)
def list_notifications(cursor: Cursor | None = None) -> Page[Notification]:
    return service.list_notifications(get_current_session(), cursor)


@blueprint.post("/notifications/read")
@blueprint.arguments(NotificationReadRequestSchema, as_kwargs=True)
@blueprint.response(204)
def mark_notifications_read(notification_id: uuid.UUID | None = None) -> None:
    service.mark_notifications_read(get_current_session(), notification_id)
