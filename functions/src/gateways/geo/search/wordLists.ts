import { getPhoneticKey } from '@/functions/src/gateways/geo/search/phoneticKeys';

/** Words that connect or pad the parts of an address and identify nothing. */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  'the of and at in on to for me near nr nearby opp opposite behind beside next'.split(' '),
);

/** Each entry lists interchangeable words: abbreviations, translations and former names. */
const SYNONYM_GROUPS = [
  'road rd raste marg salai',
  'street st',
  'saint st',
  'cross crs addaraste',
  'main mn mukhya',
  'layout lyt badavane',
  'nagar ngr',
  'block blk',
  'sector sec',
  'phase ph stage hanta',
  'extension extn ext',
  'feet ft foot',
  'junction jn jct jnc junc signal circle chowk vritta',
  'station stn stand nildana terminus terminal adda ttmc',
  'railway rly rail train',
  'airport aerodrome vimana havai',
  'international intl',
  'cantonment cantt cant',
  'hospital hospitals hosp aspatre aspatal',
  'college clg coll',
  'university univ vishvavidyalaya',
  'institute inst',
  'engineering engg',
  'school shale',
  'government govt sarkari',
  'apartment apartments apt apts appt',
  'market mkt marukatte',
  'temple mandir devasthana devalaya gudi kovil',
  'mosque masjid',
  'lake kere tank',
  'park udyana udyanavana garden gardens',
  'palace aramane',
  'theatre theater cinema cinemas talkies',
  'centre center',
  'pump bunk',
  'tech technology',
  'doctor dr',
  '1 first i one',
  '2 second ii two',
  '3 third iii three',
  '4 fourth iv',
  '5 fifth',
  '6 sixth',
  '7 seventh',
  '8 eighth',
  '9 ninth',
  '10 tenth',
  '100 hundred',
  'bengaluru bangalore blr blore bglr',
  'mysuru mysore',
  'mangaluru mangalore',
  'tumakuru tumkur',
  'hubballi hubli',
  'belagavi belgaum',
  'ballari bellary',
  'kalaburagi gulbarga',
  'vijayapura bijapur',
  'shivamogga shimoga',
  'ramanagara closepet',
  'mumbai bombay',
  'chennai madras',
  'kolkata calcutta',
  'delhi dilli',
  'pune poona',
  'kochi cochin',
  'kozhikode calicut',
  'thiruvananthapuram trivandrum',
  'tiruchirappalli trichy',
  'puducherry pondicherry',
  'visakhapatnam vizag',
  'vadodara baroda',
  'gurugram gurgaon',
  'prayagraj allahabad',
  'varanasi banaras benares',
];

const synonymsByKey = new Map<string, string[]>();
for (const words of SYNONYM_GROUPS.map((group) => group.split(' '))) {
  for (const key of words.map(getPhoneticKey)) {
    synonymsByKey.set(key, [...(synonymsByKey.get(key) ?? []), ...words]);
  }
}

export function listSynonyms(phoneticKey: string): readonly string[] {
  return synonymsByKey.get(phoneticKey) ?? [];
}

/** How each Latin letter is pronounced, transliterated from an Indian script. The anusvara makes "m" read "en". */
const LETTER_NAMES = Object.entries({
  a: /^e/,
  b: /^bi/,
  c: /^si/,
  d: /^di/,
  e: /^i/,
  f: /^epha?/,
  g: /^ji/,
  h: /^h?echa?/,
  i: /^ai/,
  j: /^je/,
  k: /^ke/,
  l: /^ela?/,
  m: /^(?:ema?|en)/,
  n: /^ena?/,
  o: /^o/,
  p: /^pi/,
  q: /^kyu/,
  r: /^ara?/,
  s: /^esa?/,
  t: /^ti/,
  u: /^yu/,
  v: /^vi/,
  w: /^dablyu/,
  x: /^eksa?/,
  y: /^vai/,
  z: /^jeda?/,
});

/** Returns the initialisms that `token` spells out: "jepi", from ಜೆಪಿ or जेपी, gives "jp". */
export function parseLetterNames(token: string): string[] {
  if (token === '') return [''];
  return LETTER_NAMES.flatMap(([letter, pattern]) =>
    pattern.test(token) ? parseLetterNames(token.replace(pattern, '')).map((rest) => letter + rest) : [],
  );
}
