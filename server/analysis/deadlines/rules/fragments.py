"""Token patterns that several rule modules share."""

from analysis.deadlines.word_lists import build_alternation

DETERMINER = build_alternation("determiners")
DEADLINE_PREPOSITION = "(by|before|until|due)"
DATE_PREPOSITION = f"({DEADLINE_PREPOSITION}|on|around|after|from|through|between|commencing|starting|ending|w c)"
DATE_INTRODUCTION = (
    f"(^|{DATE_PREPOSITION}|for|to|of|is|'s|are|be|still|now|and|or|no|not|sorry|actually|mean|say|said|make WORD)"
)
PERIOD_PART = "(start|beginning|early|earlier|middle|late|later|end|close|rest|remainder)"
CALENDAR_UNIT = "(week|weekend|month|quarter|year)"
DURATION_UNIT = "(minute|hour|day|workday|week|fortnight|month|quarter|year)"
DAY_NUMBER = "day_number:(ORDINAL|NUMBER)"
YEAR_SUFFIX = "((of|in)? year:(YEAR|RELATIVE_YEAR))"
TIME_PREPOSITION = "((at|by|before|until|around|after|from|for) (around|about)?)"
CORRECTION_MARKER = build_alternation("correction_markers")
REVISION = f"(or maybe?|or? (i? {CORRECTION_MARKER})+ (make (it|that))?|make (it|that))"
