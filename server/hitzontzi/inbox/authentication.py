"""Sign-in, sign-out and the session cookie."""

import hashlib
from datetime import timedelta
from http import HTTPStatus

from apiflask import APIBlueprint
from flask import Flask, Response, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_login import LoginManager, current_user, login_required, login_user, logout_user
from wtforms import EmailField, Form, PasswordField
from wtforms.validators import Email, InputRequired

from hitzontzi.config import Settings
from hitzontzi.inbox import maintainers
from hitzontzi.rate_limiting import limiter

SESSION_LIFETIME = timedelta(days=14)
CLIENT_FAILURE_LIMIT = "10 per 15 minutes"
# Higher than CLIENT_FAILURE_LIMIT, so that a single client cannot lock an account.
ACCOUNT_FAILURE_LIMIT = "30 per 15 minutes"
THROTTLE_MESSAGE = "Too many failed sign-in attempts. Try again in 15 minutes."

login_manager = LoginManager()
login_manager.user_loader(maintainers.find_by_session_token)

blueprint = APIBlueprint("authentication", __name__, enable_openapi=False)


class SignInForm(Form):
    email = EmailField(
        "Email", [InputRequired(), Email()], filters=[maintainers.normalize_email], default=""
    )
    password = PasswordField("Password", [InputRequired()])


def init_app(app: Flask, settings: Settings) -> None:
    app.config.update(
        PERMANENT_SESSION_LIFETIME=SESSION_LIFETIME,
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_SECURE=settings.session_cookie_secure,
    )
    login_manager.init_app(app)


def redirect_to_sign_in() -> ResponseReturnValue:
    return redirect(url_for("inbox.authentication.show_sign_in_form"), HTTPStatus.SEE_OTHER)


login_manager.unauthorized_handler(redirect_to_sign_in)


def get_account_key() -> str:
    email = maintainers.normalize_email(request.form.get("email", ""))
    return hashlib.sha256(email.encode()).hexdigest()


def is_failed_sign_in(response: Response) -> bool:
    return response.status_code == HTTPStatus.UNAUTHORIZED


@blueprint.get("/sign-in")
def show_sign_in_form() -> str:
    return render_template("inbox/sign_in.html", form=SignInForm())


@blueprint.post("/sign-in")
@limiter.limit(CLIENT_FAILURE_LIMIT, deduct_when=is_failed_sign_in, error_message=THROTTLE_MESSAGE)
@limiter.limit(
    ACCOUNT_FAILURE_LIMIT,
    key_func=get_account_key,
    deduct_when=is_failed_sign_in,
    error_message=THROTTLE_MESSAGE,
)
def sign_in_maintainer() -> ResponseReturnValue:
    form = SignInForm(request.form)
    maintainer = maintainers.find_by_credentials(**form.data) if form.validate() else None
    if maintainer is None:
        page = render_template("inbox/sign_in.html", form=form, has_failed=True)
        return page, HTTPStatus.UNAUTHORIZED
    session.clear()
    session.permanent = True
    login_user(maintainer)
    return redirect(url_for("inbox.suggestions.list_suggestions"), HTTPStatus.SEE_OTHER)


@blueprint.post("/sign-out")
@login_required  # type: ignore[untyped-decorator]
def sign_out_maintainer() -> ResponseReturnValue:
    maintainers.revoke_sessions(current_user)
    logout_user()
    return redirect_to_sign_in()
