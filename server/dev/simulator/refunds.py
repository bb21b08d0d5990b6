from flask import Blueprint

BLUEPRINTS: list[Blueprint] = []
