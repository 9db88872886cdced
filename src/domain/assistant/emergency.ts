const NEGATION =
  '(not|wont|isnt|doesnt|cant|cannot|couldnt|unable|stop(s|ped)?|barely|hardly|hard|difficult\\w*|trouble|struggl\\w+)';
const UP_TO_THREE_WORDS = '( \\w+){0,3}';
const SKIN_COLOR = '(blue|bluish|purple|gr[ae]y)';
const BABY = '(him|her|them|(my|the|our) baby)';

/** The red flags of the When to get help page. They match lowercase text without apostrophes. */
const EMERGENCY_PATTERNS = [
  `${NEGATION}${UP_TO_THREE_WORDS} breath\\w*`,
  `breathing${UP_TO_THREE_WORDS} (labou?red|fast|hard|funny|weird\\w*|strange\\w*|stop\\w*)`,
  '(labou?red|fast|rapid) breathing|gasping|chok(ing|ed)',
  `(turn\\w*|going|gone|went|looks?|lips?|skin|face|tongue)${UP_TO_THREE_WORDS} ${SKIN_COLOR}`,
  `(s?hes|(s?he|baby) is) ${SKIN_COLOR}|${SKIN_COLOR} (lips?|skin|face|tongue|around)|mottled`,
  `(ribs|chest)${UP_TO_THREE_WORDS} (suck|pull|cav)\\w* in`,
  `(tongue|lips?|face|throat)${UP_TO_THREE_WORDS} (swell\\w*|swollen)`,
  'swollen (tongue|lips?|face|throat)|anaphyla\\w+|cold to (the )?touch',
  `${NEGATION}${UP_TO_THREE_WORDS} (wake|waking|woken|rouse|respond\\w*|moving)`,
  'unresponsive|unconscious|lifeless|passed out|floppy|limp|lethargic',
  's[ei]{2}z(ure|ures|ing)|convuls\\w+|(having|had) a fit|eyes (\\w+ )?roll\\w*|(went|gone) stiff|jerking',
  `rash${UP_TO_THREE_WORDS} (fad(e|ing)|blanch\\w*|stays)|non blanching|purple (rash|spots)`,
  `(vomit\\w*|thr[eo]w\\w* up|puk\\w+)${UP_TO_THREE_WORDS} (green|blood)|green (vomit|sick|puke)`,
  'blood in|bloody (poo\\w*|stools?)|wont stop bleeding',
  `bulging (soft spot|fontanel\\w*)|(soft spot|fontanel\\w*)${UP_TO_THREE_WORDS} bulg\\w+`,
  '(high pitched|weak) (cry|crying|scream\\w*)',
  `(fell|fallen|rolled) (off|down|from|out)|dropped ${BABY}|(hit|banged) (\\w+ )?head`,
  `(swallowed|ate|drank)${UP_TO_THREE_WORDS} (battery|magnets?|coin|pills?|bleach|detergent)`,
  'swallowed something|poison\\w*|drown(ed|ing)|under( the)? ?water|scald\\w*|spil\\w+ (boiling|hot)',
  'overdos\\w+|too much (medicine|calpol|tylenol|paracetamol|acetaminophen|ibuprofen)',
  `(shake|shook|shaking) ${BABY}|shaken`,
  `(might|could|will|to|gonna|ill) (hurt|harm) ${BABY}|(hurt|harm|kill)\\w* myself|suicid\\w+`,
  'want to die|emergency|ambulance',
];
const EMERGENCY_PATTERN = new RegExp(`\\b(${EMERGENCY_PATTERNS.join('|')})\\b`);

export function mentionsEmergency(text: string): boolean {
  const normalizedText = text
    .toLowerCase()
    .replace(/['‘’]/g, '')
    .replace(/[\s-]+/g, ' ');
  return EMERGENCY_PATTERN.test(normalizedText);
}
