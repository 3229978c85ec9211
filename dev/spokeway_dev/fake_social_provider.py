"""Google's and Apple's endpoints on a local key pair. The server verifies its tokens for real.

POST /dev/social/credential {provider, email, name} returns what the native library would return.
"""

import hashlib
import secrets
import time
from functools import cache

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from flask import Blueprint, request
from jwt.algorithms import RSAAlgorithm

from spokeway.accounts import apple, id_tokens

CLIENT_ID = "spokeway-development"
KEY_ID = "development"
ID_TOKEN_LIFETIME_S = 600
ISSUERS = {"google": id_tokens.GOOGLE_ISSUERS[0], "apple": apple.ISSUER}

blueprint = Blueprint("fake_social_provider", __name__, url_prefix="/dev/social")


def build_fake_social_config(api_url: str) -> dict[str, str]:
    base_url = f"{api_url}{blueprint.url_prefix}"
    client_secret_key = ec.generate_private_key(ec.SECP256R1()).private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    return {
        "APPLE_BASE_URL": base_url,
        "APPLE_BUNDLE_ID": CLIENT_ID,
        "APPLE_KEY_ID": KEY_ID,
        "APPLE_PRIVATE_KEY": client_secret_key.decode(),
        "APPLE_SERVICES_ID": CLIENT_ID,
        "APPLE_TEAM_ID": "development",
        "GOOGLE_IOS_CLIENT_ID": CLIENT_ID,
        "GOOGLE_KEY_SET_URL": f"{base_url}/auth/keys",
        "GOOGLE_WEB_CLIENT_ID": CLIENT_ID,
    }


@cache
def get_signing_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@blueprint.post("/credential")
def create_credential() -> dict[str, str]:
    account, nonce = request.get_json(), secrets.token_hex()
    claims = {
        "iss": ISSUERS[account["provider"]],
        "aud": CLIENT_ID,
        "sub": account["email"],
        "email": account["email"],
        "email_verified": True,
        "nonce": hashlib.sha256(nonce.encode()).hexdigest(),
        "exp": int(time.time()) + ID_TOKEN_LIFETIME_S,
    }
    key = jwt.Key.load(get_signing_key(), "RS256")
    return {
        "provider": account["provider"],
        "idToken": jwt.encode(claims, key, "RS256", headers={"kid": KEY_ID}),
        "nonce": nonce,
        "authorizationCode": secrets.token_hex(),
        "displayName": account["name"],
    }


@blueprint.get("/auth/keys")
def get_key_set() -> dict[str, object]:
    public_key = RSAAlgorithm.to_jwk(get_signing_key().public_key(), as_dict=True)
    return {"keys": [{**public_key, "kid": KEY_ID, "alg": "RS256"}]}


@blueprint.post("/auth/token")
def exchange_authorization_code() -> dict[str, str]:
    return {"refresh_token": secrets.token_hex()}


@blueprint.post("/auth/revoke")
def revoke_token() -> str:
    return ""
