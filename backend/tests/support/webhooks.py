from uuid import uuid4

# The key of the test vector that the Standard Webhooks libraries share.
ENCODED_KEY = "MfKQ9r8GKYqrTwjUPD8ILPZIo2LaLaSw"


def build_webhook_entry(url, secret=f"whsec_{ENCODED_KEY}"):
    return {"type": "webhook", "organization_id": str(uuid4()), "url": url, "secret": secret}
