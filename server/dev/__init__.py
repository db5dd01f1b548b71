"""Development settings, stand-ins and commands. A release runs with this package deleted."""
