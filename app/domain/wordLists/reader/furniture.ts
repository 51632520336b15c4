// What a page, a mail program or a chat export prints around the words.
import { startingWith } from './vocabulary';

const MONTH =
  '(?:jan(?:uary|uari)?|feb(?:ruary|ruari)?|mar(?:ch)?|maart|mrt|apr(?:il)?|may|mei|jun[ei]?|jul[yi]?|aug(?:ust|ustus)?|sep(?:t|tember)?|o[ck]t(?:ober)?|nov(?:ember)?|dec(?:ember)?)';

const ADDRESSES_AND_DATES = new RegExp(
  [
    String.raw`https?://|www\.|\w@\w|\w\.(?:com|org|net|nl|be|uk|edu|pdf|docx?|xlsx?|jpe?g|png|opus)\b|[©®]|\(c\) ?\d{4}`,
    String.raw`\d{3}[ -]?\d{3}|\b\d{1,4}[-/.]\d{1,2}[-/.]\d{2,4}\b|\b\d{1,2}:\d\d\b|\b\d{4} ?[A-Z]{2} [A-Z]\w`,
    String.raw`\b\d{1,2}(?:st|nd|rd|th)? ${MONTH}\b|\b${MONTH} \d`,
  ].join('|'),
  'i',
);

const NOTICES = startingWith(String.raw`
  (?:page|pagina|blz\.?|bladzijde|p\.) ?\d+|\d+ (?:of|van) \d+$|copyright|all rights reserved|alle rechten
  sent (?:from|with|via)|get outlook|(?:verzonden|verstuurd) (?:vanaf|vanuit|met|via)
  <?(?:media|image|video|audio|sticker|gif|document|afbeelding) (?:omitted|weggelaten)|<(?:attached|bijlage|bijgevoegd)
  (?:this message was|you) deleted|dit bericht is verwijderd|missed (?:voice|video) call|gemiste \w+oproep
  (?:text message|imessage|sms|forwarded|doorgestuurd|delivered|afgeleverd)$
`);

const EARLIER_MESSAGE =
  /^(?:on .{4,120} wrote:$|op .{4,80} (?:schreef|heeft) .{1,100}:$|-* ?(?:original|forwarded|begin forwarded|oorspronkelijk|doorgestuurd) (?:message|bericht)|(?:from|van): )/i;

/** Labels whose value is never a word to listen to. */
const FIELD = startingWith(`
  (?:(?:child|client|student|patient|parent)(?:['’]s)? )?(?:name|signature|initials)|naam(?: kind)?|handtekening|paraaf
  date(?: of birth)?|dob|datum|geboortedatum|age|leeftijd|child|kind|client|cliënt|student|patient|class|groep
  therapist|clinician|slp|slt|logopediste?|from|to|cc|bcc|sent|subject|re|fwd?|van|aan|verzonden|onderwerp|betreft
  attachments?|bijlagen?|tel|phone|telefoon|mob|mobile|e-?mail|address|adres|score|total|totaal|frequency|frequentie
  notes?|comments?|tips?|nb|n\\.b\\.?|instructions?|directions?|reminder|remember|goal|aim|avoid|language|taal
  opmerking(?:en)?|let op|instructies?|uitleg|doel|next (?:appointment|session)|volgende afspraak
`);

const FORM_ROW_OR_FILE_MARK = /^(?:Name|Naam|Therapist|Logopediste?)\t\p{Lu}[^\t]*$|^sep=.?$|^```\w*$/u;

export const hasAddressOrDate = (text: string): boolean => ADDRESSES_AND_DATES.test(text);

export const opensEarlierMessage = (text: string): boolean => EARLIER_MESSAGE.test(text);

/** "Name: Mia", "Date ______", "Page 1 of 2", "Sent from my phone". A bare "name" or "date" is a word. */
export function isFurniture(text: string): boolean {
  const bare = text.replace(/^[*_[(\s]+/, '');
  const label = FIELD.exec(bare)?.[0];
  const isField = label !== undefined && /^\**\s?(?::|_{2}|\.{4}|…{2})/.test(bare.slice(label.length));
  return isField || FORM_ROW_OR_FILE_MARK.test(text) || NOTICES.test(bare) || opensEarlierMessage(text);
}
