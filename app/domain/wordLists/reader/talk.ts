// The message around the words: greetings, sentences to the parent, and signing off.
import { endsSentence, isCapitalised, setOf, startingWith, tokensOf } from './vocabulary';

const GREETING = startingWith(`
  hi|hiya|hello|hey|dear|good (?:morning|afternoon|evening)|morning
  hoi|hallo|hai|h[eé]|dag|beste|lieve|geachte|goede(?:morgen|middag|navond)|goeie(?:morgen|middag)
`);
const FORMAL_SIGN_OFF = startingWith(`
  (?:(?:with )?(?:kind|kindest|best|warm|warmest) )?regards|(?:best|warm) wishes|all the best|many thanks
  (?:yours )?(?:sincerely|faithfully)|yours(?=,$)|warmly|(?:met )?(?:vriendelijke|hartelijke|lieve|warme) groet(?:en|jes)?
  groet(?:en|jes)|mvg|vr\\.? ?gr|grt?z?j?s?|alvast bedankt|hoogachtend
`);
const SIGN_OFF = startingWith(`
  thanks(?: again| a lot| so much)?|thank you(?: so much| very much)?|thx|cheers|best|love|bye|take care|good luck
  have fun|enjoy|see you(?: soon| later| then| tomorrow)?|(?:speak|talk) soon|happy listening|bw|rgds|x{1,3}|xoxo
  (?:veel )?(?:succes|plezier|luisterplezier)(?: ermee)?|bedankt|dank ?(?:je|u)(?: ?wel)?|doei|liefs|groet|dikke (?:kus|knuffel)
  tot (?:dan|snel|ziens|morgen|straks|\\w+dag)|fijne? (?:dag|week|weekend|avond)
`);
const REPLY = startingWith(`
  fyi|ok|okay|oké|oke|great|perfect|lovely|brilliant|sure|will do|got it|no problem|yes|sorry|you['’]re welcome
  top|prima|super|fijn|ja|is goed|komt goed|doen we|graag gedaan
`);

/** Openings that only an adult writes to another adult. */
const TO_THE_PARENT = startingWith(`
  (?:please )?let me know|(?:i )?hope (?:you|this|that|all|he|she|it)|any (?:questions|problems)|if you|feel free
  (?:it was )?(?:lovely|great|nice|good) to (?:see|meet)|as (?:discussed|promised|agreed)|here (?:are|is) (?:the|this|your)
  thanks for|thank you for|see you (?:on|next|at|in|\\w+day)|have a (?:good|great|lovely|nice)|don['’]t forget|p\\.?s
  laat (?:het |maar |even )+weten|zoals (?:besproken|afgesproken|beloofd)|hierbij|bij vragen|als je vragen|bedankt voor
  keep up the|tot volgende|veel succes \\w+
`);

/** What a sentence about the homework mentions, and a child's phrase does not. */
const HOMEWORK = setOf(`
  word words list lists week week's weeks listen listening listens practise practice practising practicing homework
  session sessions appointment headphones daily times twice minutes repeat repeats sound sounds today questions
  attached sheet tick child volume record email message confidential progress aloud slowly
  woord woorden woordjes lijst lijstje luisteren luister luistert oefenen oefen geoefend huiswerk afspraak keer
  koptelefoon dagelijks minuten herhalen herhaal nazeggen klank vandaag vragen bijlage kind bericht rustig
`);

/** The small words that hold a sentence together. Articles are left out, since "de bal" is one word here. */
const GRAMMAR = setOf(`
  i i'm i'll i've you you're your we we'll we're our he she he's she's his her they them their it it's me my us this
  that these those is are was were be been has have had do does did don't doesn't will would can could should to of
  for with at in on from by about if but so as not just each every per once please also really very all here there how
  ik je jij jullie u uw we wij ons onze hij zij ze hem haar dit dat deze die zijn waren heeft hebben heb wil kan kun
  kunnen mag moet hoeft gaat ging te van voor met op aan bij naar om als maar niet ook elke iedere graag heel hier er
`);

export const isGrammar = (token: string): boolean => GRAMMAR.has(token);

/** `sure`: written to the parent. `maybe`: it could as well be a phrase to listen to, like "I see a cat". */
export function sentenceLikeness(text: string): 'sure' | 'maybe' | undefined {
  const tokens = tokensOf(text);
  const grammar = tokens.filter(isGrammar).length;
  const homework = tokens.filter((token) => HOMEWORK.has(token)).length;
  const ended = endsSentence(text);
  if (tokens.length > 2 && TO_THE_PARENT.test(text)) return 'sure';
  if (tokens.length > 8 && grammar > 2) return 'sure';
  if (tokens.length > 2 && homework > 0 && homework + grammar + Number(ended) + Number(tokens.length > 4) > 3)
    return 'sure';
  if (tokens.length > 2 && homework > 1) return 'sure';
  return (tokens.length > 2 && grammar > 0) || (tokens.length > 1 && ended) ? 'maybe' : undefined;
}

export interface Courtesy {
  signsOff: boolean;
  /** "Hi Sam," is sure. A bare "hi" or "thank you" may be on the list. */
  sure: boolean;
}

/** What may stand beside a name: "Hi all", "Anne de Vries", "Alex xx". */
const LIKE_NAMES = setOf(`
  all everyone both there parents parent again allemaal ouders ouder verzorgers mevrouw meneer and en & van de der den of x xx xxx
`);

export function courtesyOf(written: string): Courtesy | undefined {
  const text = written.replace(/^[^\p{L}\p{N}]+/u, '');
  const formal = FORMAL_SIGN_OFF.exec(text);
  const signOff = formal ?? SIGN_OFF.exec(text);
  const greeting = GREETING.exec(text);
  const opening = (signOff ?? greeting ?? REPLY.exec(text))?.[0];
  if (opening === undefined) return undefined;

  const rest = text.slice(opening.length);
  const after = rest.match(/[\p{L}&][\p{L}'’-]*/gu) ?? [];
  const commas = rest.replace(/,\s?$/, '').split(/[,;\t]/).length - 1;
  if (after.length > 5 || commas > 1) return undefined;
  const areNames = after.every((word) => isCapitalised(word) || LIKE_NAMES.has(word));
  const isExclaimed = isCapitalised(text) && endsSentence(text);
  if (!formal && !areNames && !isExclaimed) return undefined;
  const addresses = !!greeting && areNames && after.length > 0 && commas === 0 && rest.endsWith(',');
  return { signsOff: !!signOff, sure: !!formal || addresses };
}
