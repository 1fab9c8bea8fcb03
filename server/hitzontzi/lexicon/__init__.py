"""The imported dictionary data, and the queries that the blueprints run on it."""
