from navo.operator.authentication import create_operator_blueprint

blueprint = create_operator_blueprint("points")
