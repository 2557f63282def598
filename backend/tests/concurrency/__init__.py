"""A package, so that pytest stops the package-scoped workers after its last test."""
