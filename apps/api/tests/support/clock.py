from datetime import UTC, datetime

# Saturday 9 January 2027, 14:05 in Africa/Lagos.
NOW = datetime(2027, 1, 9, 13, 5, tzinfo=UTC)
