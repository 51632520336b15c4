// Model-written and model-labelled. Each sample is a name, a text, and its words with | between.
export type Sample = [name: string, text: string, words: string];

export const MESSAGES: Sample[] = [
  [
    'an e-mail with headers and a signature',
    'From: Speech Clinic <info@example.org>\nSent: Monday 4 January 2027 16:02\nTo: Parent\nSubject: Words for this week\n\nDear Mrs Jones,\n\nMia worked so hard today, well done her! Below are the words to listen to:\n\nsun\nsock\nsoap\nsea lion\n\nShe does not need to say them back. Any questions, just ask.\n\nBest wishes,\n\nAlex Smith\nSpeech and Language Therapist\nRiverside Health Centre\n12 Mill Lane, Leeds\n0113 496 0000',
    'sun|sock|soap|sea lion',
  ],
  [
    'capitalised words in an e-mail',
    'Hello,\n\nHere is the new list.\n\nCat\nKey\nCow\nIce cream\n\nThanks,\nAlex',
    'Cat|Key|Cow|Ice cream',
  ],
  [
    'a reply above the old list',
    'Sorry, wrong list! Use these:\nleaf, lamp, lion\n\nOn Mon, 4 Jan 2027 at 16:02, Alex <alex@example.org> wrote:\n> Hi,\n> fish, fan, foot\n> Alex',
    'leaf|lamp|lion',
  ],
  [
    'a reply whose words are in the quote',
    'Thanks, got it!\n\nSent from my iPhone\n\nOn 4 Jan 2027, at 16:02, Alex wrote:\n> Hi Sam,\n> This week:\n> fish\n> fan\n> foot\n> Best,\n> Alex',
    'fish|fan|foot',
  ],
  [
    'a forwarded e-mail',
    'FYI\n\n---------- Forwarded message ---------\nFrom: Alex <alex@example.org>\nDate: Mon, 4 Jan 2027\nSubject: homework\nTo: Sam\n\nHi Sam\n\n- goat\n- gate\n- girl\n\nCheers\nAlex',
    'goat|gate|girl',
  ],
  [
    'a legal footer',
    'Words: rope, rain, ring\n\n--\nAlex Smith, MSc\nThis email and any attachments are confidential and intended solely for the addressee. If you have received it in error, please delete it.',
    'rope|rain|ring',
  ],
  [
    'words run into a sentence',
    "Hi Sam, this week's words are cat, cow, key and cup. See you Tuesday!",
    'cat|cow|key|cup',
  ],
  [
    'words in the middle of an instruction',
    'Please practise ship, shoe, shell and sheep every day this week.',
    'ship|shoe|shell|sheep',
  ],
  [
    'a one-line text message',
    'Hi! New words: bus, house, mouse, dice. Twice a day please. Thanks, Alex x',
    'bus|house|mouse|dice',
  ],
  [
    'a postscript',
    'Hi,\nThe list for Noah:\npig\npen\nRegards,\nAlex\n\nPS: two extra words: pot, pie',
    'pig|pen|pot|pie',
  ],
  [
    'a name with no sign-off',
    'Morning Sam\nHe did brilliantly.\ntea, toe, two, tap\nSee you next week\nAlex',
    'tea|toe|two|tap',
  ],
  [
    'phrases in an e-mail',
    'Hi Sam,\n\nWe are moving on to short phrases:\n\nI see a cat.\nThe cow is big.\nWhere is my key?\n\nLet me know how it goes.\nAlex',
    'I see a cat|The cow is big|Where is my key',
  ],
  [
    'greetings as the words of a message',
    'Hi Sam,\nSocial words this week:\nhi\nbye\nplease\nthank you\nKind regards,\nAlex',
    'hi|bye|please|thank you',
  ],
  [
    'a Dutch e-mail',
    'Beste ouders van Daan,\n\nDaan heeft vandaag goed zijn best gedaan. Hierbij de luisterwoorden:\n\n1. de roos\n2. het raam\n3. de ring\n\nHij hoeft ze niet na te zeggen, alleen luisteren is genoeg.\n\nMet vriendelijke groet,\nAnne de Vries\nLogopedist\nPraktijk De Linde\nDorpsstraat 12, 1234 AB Ede\nT 06-12345678',
    'de roos|het raam|de ring',
  ],
  [
    'a Dutch sentence around the words',
    'Hoi Sanne, deze week oefenen we met sok, sap, soep en saus. Succes!',
    'sok|sap|soep|saus',
  ],
  [
    'a Dutch reply',
    'Nieuwe woorden: maan, muis, mes\nGr. Anne\n\nOp ma 4 jan 2027 om 16:02 schreef Anne <anne@example.org>:\n> vis, vuur, voet',
    'maan|muis|mes',
  ],
  [
    'an Android chat export',
    '04/01/2027, 16:02 - Messages and calls are end-to-end encrypted. No one outside of this chat can read them.\n04/01/2027, 16:02 - Alex SLT: Hi Sam\n04/01/2027, 16:03 - Alex SLT: Words for this week\nchair\ncheese\nchin\n04/01/2027, 16:04 - Alex SLT: <Media omitted>\n04/01/2027, 16:10 - Sam: Thanks!\n04/01/2027, 16:11 - Sam: ok',
    'chair|cheese|chin',
  ],
  [
    'an American chat export',
    '1/4/27, 4:02\u202FPM - +1 555 010 0000: zoo, zip, zebra\n1/4/27, 4:05\u202FPM - Sam: Great, thank you 😊',
    'zoo|zip|zebra',
  ],
  [
    'a Dutch iOS chat export',
    '[04-01-2027 16:02:11] Anne: Hoi! Hier de woordjes 😊\n[04-01-2027 16:02:40] Anne: boom, boot, beer\n\u200E[04-01-2027 16:03:00] Anne: \u200Eafbeelding weggelaten\n[04-01-2027 17:00:00] Sanne: Top, dankjewel!',
    'boom|boot|beer',
  ],
  [
    'chat lines copied from a computer',
    '[16:02, 04/01/2027] Alex: *Week 4*\n[16:02, 04/01/2027] Alex: duck\n[16:03, 04/01/2027] Alex: dog\n[16:09, 04/01/2027] Sam: How often should we do it?',
    'duck|dog',
  ],
  ['a copied SMS thread', 'Text Message\nToday 16:02\nnose, net, nut\nDelivered', 'nose|net|nut'],
  [
    'a casual message in lower case',
    'hi sam here are the words for this week\nvan\nvase\nvest\nlet me know if you have questions',
    'van|vase|vest',
  ],
];

export const TABLES: Sample[] = [
  [
    'a Markdown table of positions',
    '| Initial | Medial | Final |\n|---|---|---|\n| cat | bacon | duck |\n| key | cookie | sock |',
    'cat|bacon|duck|key|cookie|sock',
  ],
  [
    'a Markdown table with notes',
    '## Week 2\n\n| # | Word | IPA | Notes |\n|--:|:--|:--|:--|\n| 1 | **sun** | /sʌn/ | easy |\n| 2 | seal | /siːl/ | show the picture |',
    'sun|seal',
  ],
  ['a table from a word processor', 'Word\tMon\tTue\tWed\tThu\tFri\nfish\t☐\t☐\t☐\t☐\t☐\nfan\tx\tx\t\t\t', 'fish|fan'],
  ['a tick grid with an empty corner', '\tma\tdi\two\tdo\tvr\nkip\t\t\t\t\t\nkaas\tx\t\t\t\t', 'kip|kaas'],
  ['table cells one a line', 'Initial\nMedial\nFinal\nlamp\nballoon\nbell', 'lamp|balloon|bell'],
  [
    'CSV with a header',
    'word,sound,position\ncat,k,initial\n"ice cream",k,medial\nduck,k,final\n',
    'cat|ice cream|duck',
  ],
  [
    'CSV with quoted notes',
    '"No","Word","Comment"\n"1","shoe","short, easy"\n"2","ship","say ""sh"" first"',
    'shoe|ship',
  ],
  ['Dutch CSV', 'Nr;Woord;Klank;Positie\n1;vis;v;begin\n2;duif;f;eind\n;;;\n3;de vos;v;begin', 'vis|duif|de vos'],
  ['CSV under a title', 'Listening list,,\n,,\nWord,Syllables,Done\nrabbit,2,yes\nrope,1,no', 'rabbit|rope'],
  ['one column with its header', 'Word\nsun\nsock\nsoap', 'sun|sock|soap'],
  ['CSV with no header', 'cat,k,initial\nduck,k,final', 'cat|duck'],
  ['numbered rows', '1\tcup\n2\tcow\n3\tkey', 'cup|cow|key'],
  [
    'numbered columns',
    '1. sun      4. seal\n2. sock     5. sea lion\n3. soap     6. sand',
    'sun|seal|sock|sea lion|soap|sand',
  ],
  ['pairs under a header', 'Word 1\tWord 2\nkey\ttea\ncap\ttap', 'key|tea|cap|tap'],
  ['columns headed by sounds', '/k/\t/t/\nkey\ttea\ncar\ttar', 'key|tea|car|tar'],
];

export const SHEETS: Sample[] = [
  [
    'a worksheet',
    'Riverside Speech Clinic\nAUDITORY BOMBARDMENT\nName: Mia        Date: 4/1/2027\nTarget: /f/ initial\n\nDirections: Read each word slowly to your child. Do not ask for repetition.\n\n☐ fish   ☐ fan   ☐ foot\n☐ fork   ☐ fire engine\n\nMon ☐  Tue ☐  Wed ☐  Thu ☐  Fri ☐\nParent signature ____________\nPage 1',
    'fish|fan|foot|fork|fire engine',
  ],
  [
    'numbered instructions above the words',
    'How to practise\n1. Find a quiet place.\n2. Put the headphones on your child.\n3. Listen once a day.\n\nWords\nmoon\nmouse\nmilk',
    'moon|mouse|milk',
  ],
  [
    'a Dutch worksheet',
    'Huiswerk logopedie\nNaam: ..........\nDoel: de /k/ aan het begin\n\nLees de woorden rustig voor.\n\na. koe\nb. kat\nc. kam\n\nma di wo do vr za zo\nPagina 1 van 2',
    'koe|kat|kam',
  ],
  ['a title with no known term', 'Farm animals\n\n• cow\n• pig\n• goat', 'cow|pig|goat'],
  ['headings by syllables', '1 syllable\nsun\nsock\n\n2 syllables\nsofa\nsandwich', 'sun|sock|sofa|sandwich'],
  ['headings with no colon', 'Beginning\nsun\nsock\n\nMiddle\nmuscle\n\nEnd\nbus', 'sun|sock|muscle|bus'],
  [
    'headings named after a letter',
    'k-words: cat, key\nt-words: tea, toe\nS blends: star, spoon',
    'cat|key|tea|toe|star|spoon',
  ],
  ['several headings on a line', 'Start: cat, key; middle: bacon; end: duck, sock', 'cat|key|bacon|duck|sock'],
  ['headings with a dash', 'Initial - lion, leaf\nFinal - ball, bell', 'lion|leaf|ball|bell'],
  ['a day for each line', 'Monday: pig, pen\nTuesday: pot, pie', 'pig|pen|pot|pie'],
  [
    'pairs in every style',
    'Minimal pairs\nkey vs tea\ncap vs. tap\ncar → tar\ncool -> tool\ncub/tub\ncan—tan\ncop <-> top',
    'key|tea|cap|tap|car|tar|cool|tool|cub|tub|can|tan|cop|top',
  ],
  ['transcriptions', 'cat /kæt/\nkey [kiː]\ncow - /kaʊ/\nkop /kop/\nknee (/n/)', 'cat|key|cow|kop|knee'],
  ['explanations after a dash', 'seal - the animal that swims\nsaw – as in the tool\nsun', 'seal|saw|sun'],
  ['lettered lists', 'a) ring b) rope c) rain\n(d) road\niv) rug', 'ring|rope|rain|road|rug'],
  ['numbers with no stop', '1 bal\n2 boot\n3 bed', 'bal|boot|bed'],
  ['numbers with no space', '1.bal\n2.boot\n3-bed\n4)beer', 'bal|boot|bed|beer'],
  ['numbering after a heading', 'Week 3: 1. cat 2. key 3. cow', 'cat|key|cow'],
  ['bullets from a word processor', '\uF0B7\tsun\no\tsock\n§\tsoap', 'sun|sock|soap'],
  ['Markdown tasks', '# Practice\n- [ ] thumb\n- [x] think\n  - **three**', 'thumb|think|three'],
  ['counts and blanks', 'sun x3\nsock 5x\nsoap ____ ____\nseal ..........', 'sun|sock|soap|seal'],
  ['emoji as bullets and separators', '🐱 cat 🔑 key\n1️⃣ cow\n👉 cup', 'cat|key|cow|cup'],
  ['full stops between the words', 'Cat. Key. Cow.', 'Cat|Key|Cow'],
  ['a comma before and', 'cat, key, and cow', 'cat|key|cow'],
  ['a list that wraps', 'cat, key, cow,\ncup, kite and\ncake', 'cat|key|cow|cup|kite|cake'],
  ['a heading in capitals', 'THE SH SOUND\nshoe\nship', 'shoe|ship'],
  ['a line of words with only spaces', 'bal boot bed', 'bal boot bed'],
];

export const ODD_ONES: Sample[] = [
  [
    'a sign-off under emoji bullets',
    'Hey! For this week:\n🐍 snake\n⭐ star\n🥄 spoon\nGood luck 💪',
    'snake|star|spoon',
  ],
  ['a category above each row', 'Animals\ncat, dog, cow\nFood\ncake, corn, carrot', 'cat|dog|cow|cake|corn|carrot'],
  ["a child's name as the title", "Noah's list\nfan\nfive\nfoot", 'fan|five|foot'],
  ['a chat with names and no times', 'Alex: hi\nAlex: moon, mop, milk\nSam: thanks!', 'moon|mop|milk'],
  [
    'a chat with the time above each message',
    'Alex Smith, [04.01.2027 16:02]\nmoon\nmop\n\nSam, [04.01.2027 16:05]\nthanks',
    'moon|mop',
  ],
  [
    'a sentence wrapped over lines',
    'Hi Sam,\n\nI have put the new list below and it would be great if you could go\nthrough it together at bedtime, or whenever suits you both\nbest.\n\nzip\nzoo\n\nAlex',
    'zip|zoo',
  ],
  ['a list in brackets', '["cat", "dog", "cow"]', 'cat|dog|cow'],
  ['the sound marked inside the word', '(k)at, (k)oe, ma(k)en', 'kat|koe|maken'],
  ['a separator line above CSV', 'sep=;\nwoord;klank\nvis;v\nvos;v', 'vis|vos'],
  ['a form in a table', 'Name\tMia\nDate\t4 Jan\n\ncat\tkey\ncow\tcup', 'cat|key|cow|cup'],
  ['a greeting with no name', 'Hallo,\n\nHet ging goed vandaag!\n\nbloem\nblad\nblauw\n\nAnne', 'bloem|blad|blauw'],
  ['a list that trails off', 'cup, cap, cape, etc.', 'cup|cap|cape'],
  ['a greeting on the same line', 'Hi Sam, cat, key, cow', 'cat|key|cow'],
  ['a remark on the same line', 'The words this week are: cat, key and cow, and please listen daily.', 'cat|key|cow'],
  ['an HTML list', '<ul><li>cat</li><li>key</li></ul>', 'cat|key'],
];

/** Every entry is a word, one a line or with commas between, in any order and either letter case. */
export const CLEAN_LISTS = [
  'hi|bye|thanks|thank you|name|date|week|hello|please|sorry|yes|no|ok',
  'fish and chips|salt and pepper|cake|bread and butter|tea',
  'I see a cat|I want more|my turn|the dog is big|put it on|where is the ball|a cup of tea|cat|all done',
  'good morning|good night|see you|love|best|dear|bye bye|hi daddy|love you|well done',
  'word|list|sound|end|start|middle|final|page|listen|picture|note|sun|sat|may|march',
  'hoi|dag|doei|dank je wel|naam|datum|van|aan|kind|tot ziens|ik zie een kat|de bal is rood|begin|lijst',
  'Monday|Tuesday|Wednesday|Thursday|Friday|Saturday|Sunday',
  'constructor|toString|null|T-shirt|x-ray|Mr. Fox|3 bears|next week|shopping list|phone|ma|do',
];
