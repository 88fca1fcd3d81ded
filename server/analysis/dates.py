from datetime import date


def format_date(day: date) -> str:
    """Example: "Friday 5 March 2027". The month is a word, so that a translation cannot swap it with the day."""
    return f"{day:%A} {day.day} {day:%B} {day.year}"
