"""Development tooling. The server runs in production with this package deleted."""
