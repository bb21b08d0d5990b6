"""Production entry of the API: `gunicorn --worker-class gevent navo.wsgi:app`."""

import gc

from navo.app import create_app
from navo.metrics import start_metrics_server
from navo.settings import load_settings

settings = load_settings()
app = create_app(settings)
start_metrics_server(settings)

# A full collection would pause every request while it scans the objects that the imports made.
gc.collect()
gc.freeze()
gc.set_threshold(20_000)
