"""The simulator: an in-memory stand-in for every external system."""

from flask import Flask, render_template
from flask_cors import CORS

from dev.simulator import (
    billing,
    cards,
    faults,
    fines,
    mail,
    merchants,
    money,
    providers,
    push,
    refunds,
    rewards,
    sms,
    support,
    usage,
)

BLUEPRINTS = [
    billing.control_blueprint,
    billing.gateway_blueprint,
    faults.blueprint,
    money.blueprint,
    providers.gateway_blueprint,
    sms.gateway_blueprint,
    sms.inbox_blueprint,
    support.blueprint,
    *cards.BLUEPRINTS,
    *fines.BLUEPRINTS,
    *mail.BLUEPRINTS,
    *merchants.BLUEPRINTS,
    *push.BLUEPRINTS,
    *refunds.BLUEPRINTS,
    *rewards.BLUEPRINTS,
    *usage.BLUEPRINTS,
]


def create_simulator() -> Flask:
    app = Flask(__name__)
    CORS(app, origins=[r"http://(localhost|127\.0\.0\.1):\d+$"])
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)

    @app.get("/")
    def render_page() -> str:
        names = app.jinja_env.list_templates(filter_func=lambda name: name.startswith("sections/"))
        return render_template("page.html", section_templates=names)

    return app
