"""Employee photos and ID cards."""
