"""Contract templates, signing and onboarding."""
