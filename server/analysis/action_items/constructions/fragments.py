"""Parts of token patterns that several constructions share."""

PEOPLE = "(me and NAME+ | NAME+ (and NAME+)* (and (i | myself | (his | her) <group_noun>))?)"
MODIFIER = """((?! <finite_auxiliary> | <preposition> | <subject_pronoun> | NAME will | DATE
    | and | you | it | that | this | the | a | an) _)"""
TEAM = f"""((the | our | my | their | your | NAME 's) {MODIFIER}{{0,2}}
    (<group_noun> | <role_noun>) | (night | day | morning | evening | regional | area | district | county | central)
    <group_noun> | <team> <group_noun>?)"""
DESCRIBED_PARTY = f"""((the | our) ((?! NAME) {MODIFIER}){{1,3}}
    | ^ (?! <opener> | <everyone> | who | what | there) {MODIFIER})"""
TEAM_PAIR = f"((^ | (?= the _{{0,2}} <role_noun> and)) {TEAM} and {TEAM})"
AFFILIATION = f"((from | in | at) the? {MODIFIER}{{1,2}}?)"
PARTY = f"{TEAM_PAIR} | {TEAM} | {PEOPLE} | <everyone> | he | she"
THIRD_PARTY = f"(?P<subject> {PARTY}) {AFFILIATION}??"
THIRD_PARTY_OR_THEY = f"(?P<subject> {PARTY} | they) {AFFILIATION}??"
BE = "(am | is | are | 's)"
FUTURE = f"""(will | shall | {BE} <padding>* ((going | heading) <particle>? | planning | aiming | fixing | down) to
    | {BE} finna | (plan | intend | intends | aim | aims | undertake | undertakes) to)"""
OBLIGATION = """(need to | needs to | (have | has) still? to | (have | has | 's | is)? <padding>* got to | must
    | (had | would) (better | best))"""
WANT = "(will | (am | are) going to | do)? <padding>* (need | want | would like)"
YOU = "(you (two | both | and NAME+)? | (the two | both) of you | NAME+ and you)"
ADDRESSEE = f"(?P<subject> <everyone> (?! right) | {YOU})"


REPORTED = """(said | says | say | promised | confirmed | reckons | texted
    | (told | tells | assures | assured | promised) (me | us)) that? (he | she | they)"""
