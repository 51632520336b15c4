import fc from 'fast-check';
import { LANGUAGES, phonesSchema } from '@contract/sounds';
import { defaultLanguage, phoneKeys, pronounce, standardPhone } from '..';
import { table } from '../table';

const rows = (text) => [...table(text)].map(([word, ipa]) => [word.replace(/_/g, ' '), ipa]);
const say = (language, text) => pronounce(language, text).phones.join('');

describe('American English', () => {
  test.each(
    rows(`phone=foʊn knee=ni lamb=læm tiger=taɪgər bird=bɜrd whale=weɪl herb=ɜrb toothbrush=tuθbrʌʃ catcher=kætʃər
      bow=boʊ read=rid tear=tɪr the_sun=sʌn A_Cat=kæt a=ə bus_stop=bʌstɑp ice-cream=aɪskrim yo-yo=joʊjoʊ café=kəfeɪ
      dog’s=dɔgz dogs'=dɔgz horsie=hɔrsi duckpond=dʌkpɑnd duckponds=dʌkpɑndz colour=kʌlər 3_cats=θrikæts
      42=fɔrtitu cup_(noun)=kʌp cat_🐱=kæt ｃａｔ=kæt constructor=kənstrʌktər`),
  )('%s is /%s/', (word, ipa) => {
    expect(say('en-US', word)).toBe(ipa);
    expect(pronounce('en-US', word).guessed).toBe(false);
  });

  test('an affricate or a diphthong is one phone', () => {
    expect(pronounce('en-US', 'change').phones).toEqual(['tʃ', 'eɪ', 'n', 'dʒ']);
  });

  test('offers the other pronunciation, also inside a phrase', () => {
    expect(pronounce('en-US', 'wind')).toEqual({
      phones: ['w', 'ɪ', 'n', 'd'],
      guessed: false,
      alternatives: [['w', 'aɪ', 'n', 'd']],
    });
    expect(pronounce('en-US', 'wind up').alternatives).toEqual([['w', 'aɪ', 'n', 'd', 'ʌ', 'p']]);
  });

  test.each(
    rows(`wug=wʌg zye=zaɪ gwose=gwoʊz phib=fɪb knupe=nup wrill=rɪl chig=tʃɪg thabe=θeɪb zibs=zɪbz Zaza's=zæzəz st=st`),
  )('guesses that %s is /%s/, and says so', (word, ipa) => {
    expect(say('en-US', word)).toBe(ipa);
    expect(pronounce('en-US', word).guessed).toBe(true);
  });
});

describe('British English', () => {
  test.each(
    rows(`car=kɑː tiger=taɪgə bird=bɜːd bear=bɛə ear=ɪə fire=faɪə door=dɔː carrot=kærət fairy=fɛəri hurry=hʌri
      sorry=sɒri story=stɔːri dog=dɒg ball=bɔːl watch=wɒtʃ water=wɔːtə father=fɑːðə bath=bɑːθ castle=kɑːsəl pants=pænts
      boat=bəʊt rabbit=ræbɪt strawberry=strɔːbəri new=njuː tuna=tjuːnə noodle=nuːdəl herb=hɜːb herbs=hɜːbz vase=vɑːz
      zebra=zɛbrə tomatoes=təmɑːtəʊz centre=sɛntə pyjamas=pədʒɑːməz nappies=næpiz erase=ɪreɪs hoovering=huːvərɪŋ`),
  )('%s is /%s/', (word, ipa) => expect(say('en-GB', word)).toBe(ipa));
});

describe('Dutch', () => {
  test.each(
    rows(`bed=bɛt krab=krɑp lopen=loːpə de_bal=bɑl 't_huis=hœys één_aap=eːnaːp geit=xɛit lachen=lɑxə schaap=sxaːp
      ring=rɪŋ bank=bɑŋk leeuw=leːʋ haai=haːj jarig=jaːrəx vrolijk=vroːlək beker=beːkər beneden=bəneːdə eens=eːns
      verhaal=vərhaːl hondje=hɔntjə ijsje=ɛiʃə huisjes=hœyʃəs balletje=bɑlətjə pootje=poːtjə lampje=lɑmpjə auto's=ɑutoːs
      zeester=zeːstɛr handdoek=hɑnduk zandtaart=zɑntaːrt voetballen=vutbɑlə opeten=ɔpeːtə opruimen=ɔprœymə
      cadeau=kaːdoː douche=duʃ chocola=ʃoːkoːlaː computer=kɔmpjutər citroen=sitrun thee=teː ĳs=ɛis 24=virɛntʋɪntəx`),
  )('%s is /%s/', (word, ipa) => {
    expect(say('nl', word)).toBe(ipa);
    expect(pronounce('nl', word).guessed).toBe(false);
  });

  test.each(rows('Sanne=sɑnə bloeg=blux pale=paːlə logisch=loːxis knieën=knijə'))(
    'marks %s, which no list confirms, as a guess',
    (word, ipa) => {
      expect(say('nl', word)).toBe(ipa);
      expect(pronounce('nl', word).guessed).toBe(true);
    },
  );
});

describe.each(LANGUAGES)('any text in %s', (language) => {
  test.each(['кот', '猫', '🐱', '', '?!'])('"%s" has no sounds', (text) => {
    expect(pronounce(language, text)).toEqual({ phones: [], guessed: true, alternatives: [] });
  });

  test('gives phones that are on the keypad and that the server accepts', () => {
    const keys = phoneKeys(language).map(({ phone }) => phone);
    const wordLike = fc.string({ unit: fc.constantFrom(..."abcdefghijklmnopqrstuvwxyzeeaioéë' -7"), maxLength: 60 });
    fc.assert(
      fc.property(fc.oneof(wordLike, fc.string({ unit: 'binary' })), (text) => {
        const { phones, alternatives } = pronounce(language, text);
        expect([phones, ...alternatives].flat().filter((phone) => !keys.includes(phone))).toEqual([]);
        expect(phonesSchema.safeParse(phones).success).toBe(true);
      }),
      { seed: 1, numRuns: 1500 },
    );
  });

  test("each key's example word has that phone", () => {
    expect(
      phoneKeys(language).filter(({ phone, example }) => !pronounce(language, example).phones.includes(phone)),
    ).toEqual([]);
  });
});

test.each([
  [['nl-BE', 'en-US'], 'nl'],
  [['fr-FR', 'en_GB'], 'en-GB'],
  [['en-AU'], 'en-GB'],
  [['en-Latn-CA'], 'en-US'],
  [['en'], 'en-US'],
  [['de-DE'], 'en-US'],
  [[], 'en-US'],
])('a device set to %j starts in %s', (tags, language) => expect(defaultLanguage(tags)).toBe(language));

test.each([
  ['en-US', 'ɡ', 'g'],
  ['en-US', '/ɹ/', 'r'],
  ['en-GB', 't͡ʃ', 'tʃ'],
  ['nl', 'ɣ', 'x'],
  ['nl', 'w', 'ʋ'],
])('in %s, %s is written %s', (language, written, phone) => expect(standardPhone(language, written)).toBe(phone));
