"""Finds symptoms in English text. A false match costs one paragraph, so patterns are broad."""

import re

# Patterns match lowercase text without apostrophes, so "wont" also matches "Won't".
NEGATION = (
    r"(?:not|no|wont|isnt|doesnt|didnt|hasnt|havent|cant|cannot|couldnt|wouldnt|unable|stop\w*"
    r"|refus\w+|barely|hardly)"
)
UP_TO_THREE_WORDS = r"(?: \w+){0,3}"

SYMPTOM_PATTERNS = [
    # Temperature
    r"fe+a?ver\w*|febrile|temps?|temp[ea]?r?[ae]?ture\w*|burning|boiling|overheated|sweat\w*",
    r"(?:feels?|feeling|felt|is|hes|shes|seems?|so|very|really|too|running) (?:hot|warm)",
    r"(?:hot|warm) (?:to (?:the )?touch|forehead|head|skin)|colds?|chills|shiver\w*|clammy",
    r"(?:3[4589]|4[0-3]|10[0-9])(?:[.,]\d+)? ?(?:° ?[cf]?|[cf]|degrees?|celsius|fahrenheit)",
    r"(?:3[4589]|4[0-3]|10[0-9])[.,]\d|thermometer|toasty|on fire",
    # Digestion and hydration
    r"vom+it\w*|(?:throw\w*|threw)(?: \w+){0,3} up|puk\w+|barf\w*|projectile|reflux|retch\w*",
    r"(?:spit\w*|spat|bring\w*|brought|(?:comes|coming|came) back) up",
    r"arch(?:es|ing)|keep(?: \w+){1,3} down",
    r"diar[rhe]\w*|the runs|gag\w*|constipat\w+|dehydrat\w+|bloat\w+|mucus|sunken",
    r"(?:watery|runny|loose|hard|black|white|green|red) (?:poo\w*|stools?)",
    rf"(?:poo|poops?|stools?){UP_TO_THREE_WORDS} (?:watery|runny|loose|hard|black|white|green|red)",
    r"(?:dry|fewer|fewer wet|less wet) (?:diapers?|napp(?:y|ies)|mouth|lips)",
    rf"(?:diapers?|napp(?:y|ies)){UP_TO_THREE_WORDS} dry",
    rf"{NEGATION}{UP_TO_THREE_WORDS} (?:eat\w*|feed\w*|fed|drink\w*|nurs(?:e|ed|ing)|latch\w*"
    r"|bottles?|breast|milk|pee[ds]?|peeing|wee|weed|wet|poo|pooed|poop\w*|gain\w*)",
    r"off (?:his|her|their) (?:food|feeds?|milk)|(?:losing|lost) weight|weight loss",
    # Breathing
    r"breath\w*|cough\w*|wheez\w+|chok\w+|gasp\w*|grunt\w*|croup\w*|congest\w+|snot\w*|sneez\w+",
    r"stuffy|stuffed up|phlegm|sniffl\w+|hoarse|rattl(?:y|ing)|raspy",
    r"drown\w*|under(?: the)? ?water",
    # Responsiveness and movement
    rf"(?:{NEGATION}|hard|harder|difficult|trouble){UP_TO_THREE_WORDS}"
    r" (?:wake|waking|woken|rouse|respond\w*|mov(?:e|ing)|(?:him|her)self)",
    r"unresponsive|unconscious|letharg\w+|listless|floppy|limp|weak|stiff|faint\w*|passed out",
    r"(?:unusually|extra|too|very|so) (?:sleepy|drowsy)|sleepier",
    r"s[ei]{2}z\w+|convuls\w+|fitting|a fit|twitch\w*|jerk\w*|trembl\w+|shak(?:ing|en|y)|shook",
    # Skin, eyes and head
    r"rash\w*|hives|eczema|spots|spotty|bumps?|blotch\w*|blister\w*|bruis\w+|lumps?|itch\w*",
    r"swell\w*|swollen|puffy|blue|bluish|purple|gr[ae]y|pale|mottled|yellow\w*|jaundice\w*|red",
    r"blood\w*|bleed\w*|pus|discharge|ooz\w+|goopy|crusty|soft spot|fontanel\w*|bulg\w+",
    # A question that names a body part usually describes something wrong with it.
    r"forehead|scalp|cradle cap|eyes?|ears?|nose|mouth|lips|tongue|gums|cheeks?|throat|neck|chest",
    r"ribs|tummy(?! time)|belly|stomach|navel|cord|groin|bottom|bum|skin|arm|armpit|legs?|toes?",
    # Crying, pain and injury
    rf"inconsolabl\w+|high pitched|{NEGATION} stop\w* (?:crying|screaming)",
    r"(?:cry|crie)\w* (?:non ?stop|for (?:\w+ )?hours|constantly|all (?:day|night))|scream\w*",
    r"pain|pains|painful|hurt\w*|sore|\w*aches?|injur\w+|burn(?:s|ed|t)?|scald\w*|poison\w*",
    r"(?:fell|fallen)(?! asleep)|rolled (?:off|out)|a fall|dropped (?:him|her|them|my|the)",
    r"(?:hit|bumped|banged) (?:\w+ )?head|swallowed|bleach|honey|stung|bitten|bit (?:him|her|my)",
    # Illness and medicine
    r"sick\w*|ill|illness|unwell|poorly|symptoms?|infect\w+|virus|flu|covid|rsv|thrush",
    r"allerg\w+|reaction|medic(?:ine|ation)s?|dos(?:e|es|age)|antibiotics?",
    r"tylenol|calpol|paracetamol|acetaminophen|ibuprofen|motrin|advil|nurofen",
    # The prompt makes the model name a doctor for symptoms in wording that no pattern covers.
    r"doctors?|pa?ediatrician|gp|hospital|emergency",
]
SYMPTOM_REGEX = re.compile(rf"\b(?:{'|'.join(SYMPTOM_PATTERNS)})(?!\w)")


def normalize_text(text: str) -> str:
    """Lowercases text, removes apostrophes and Markdown emphasis, and collapses separators."""
    without_marks = re.sub(r"['\u2018\u2019*_]", "", text.lower())
    return re.sub(r"[\s-]+", " ", without_marks)


def mentions_symptom(text: str) -> bool:
    return SYMPTOM_REGEX.search(normalize_text(text)) is not None
