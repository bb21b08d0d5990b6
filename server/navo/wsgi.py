"""Production entry of the API: `gunicorn --worker-class gevent navo.wsgi:app`."""

from navo.app import create_app
from navo.settings import load_settings

app = create_app(load_settings())
