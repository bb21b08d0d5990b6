from navo.accounts.authentication import create_user_blueprint

blueprint = create_user_blueprint("notifications")
