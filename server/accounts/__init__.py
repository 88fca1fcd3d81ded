"""Users and guests, sign-in codes, tokens, rate limits and account deletion."""
