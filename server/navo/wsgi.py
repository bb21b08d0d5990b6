"""Production entry of the API: `gunicorn --worker-class gevent navo.wsgi:app`."""

from navo.app import create_app
from navo.garbage_collection import tune_garbage_collection
from navo.metrics import start_metrics_server
from navo.settings import load_settings

settings = load_settings()
app = create_app(settings)
start_metrics_server(settings)
tune_garbage_collection()
