"""The limits per IP address leave room for a crew of 30 that signs in together, with typos."""

from hedgerow.core.rate_limits import RateLimit

REGISTRATIONS_PER_ADDRESS = RateLimit("registrations per address", 100, 60)
LOGINS_PER_ADDRESS = RateLimit("sign-ins per address", 300, 15)
LOGINS_PER_ACCOUNT_AND_ADDRESS = RateLimit("sign-ins per account and address", 10, 5)
LOGINS_PER_ACCOUNT = RateLimit("sign-ins per account", 200, 60)
RESETS_PER_ADDRESS = RateLimit("password reset requests per address", 200, 60)
RESET_MAILS_PER_ACCOUNT = RateLimit("password reset mails per account", 5, 60)
REAUTHENTICATIONS_PER_ACCOUNT = RateLimit("password checks per account", 10, 15)
