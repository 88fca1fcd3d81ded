from datetime import date


def format_date(day: date, *, today: date | None = None) -> str:
    """Example: "Friday 5 March 2027", without the year when it is that of `today`."""
    text = f"{day:%A} {day.day} {day:%B}"
    return text if today and today.year == day.year else f"{text} {day.year}"
