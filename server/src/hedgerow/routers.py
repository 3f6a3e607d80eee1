from hedgerow.accounts.router import router as accounts_router
from hedgerow.auth.router import router as auth_router
from hedgerow.comments.router import router as comments_router
from hedgerow.events.router import router as events_router
from hedgerow.exports.router import router as exports_router
from hedgerow.friendships.router import router as friendships_router
from hedgerow.groups.router import router as groups_router
from hedgerow.health.router import router as health_router
from hedgerow.history.router import router as history_router
from hedgerow.imports.router import router as imports_router
from hedgerow.media.router import router as media_router
from hedgerow.places.router import router as places_router
from hedgerow.points.router import router as points_router
from hedgerow.posts.router import router as posts_router
from hedgerow.shares.router import router as shares_router
from hedgerow.sso.router import router as sso_router
from hedgerow.sync.router import router as sync_router
from hedgerow.tracks.router import router as tracks_router
from hedgerow.users.router import router as users_router

ROUTERS = [
    points_router,
    sync_router,
    history_router,
    media_router,
    posts_router,
    comments_router,
    auth_router,
    sso_router,
    users_router,
    accounts_router,
    events_router,
    friendships_router,
    groups_router,
    shares_router,
    tracks_router,
    imports_router,
    exports_router,
    places_router,
    health_router,
]
