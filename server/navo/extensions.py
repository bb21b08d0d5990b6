"""Flask extensions, bound to an application by `create_app`."""

from flask_babel import Babel
from flask_compress import Compress
from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_migrate import Migrate
from flask_socketio import SocketIO

babel = Babel()
compress = Compress()
jwt = JWTManager()
limiter = Limiter(key_func=get_remote_address)
mail = Mail()
migrate = Migrate()
socketio = SocketIO()
