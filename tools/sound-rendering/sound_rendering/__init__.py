"""Renders and checks the sleep sounds under src/assets/audio."""
