import { CLUSTER_FAMILIES, ownSound, ownSoundName, spokenLanguage } from '@contract/sounds';
import type { ClusterFamily, Language, Position, SpokenLanguage } from '@contract/sounds';

export const SOUND_GROUPS = [
  'Plosives',
  'Nasals',
  'Fricatives',
  'Affricates',
  'Liquids and glides',
  'Clusters',
  'Your own',
] as const;
export type SoundGroup = (typeof SOUND_GROUPS)[number];

export interface SoundInfo {
  /** The `sound` of a target. */
  sound: string;
  /** As therapists name it: "sh", "th (thin)", "s-clusters". */
  name: string;
  /** Up to three characters for the disc beside the name: the IPA symbol, or "s+" for clusters. */
  symbol: string;
  /** Example words, the first with the sound at the start where the language allows it. Empty for an own sound. */
  examples: string[];
  group: SoundGroup;
  /** Where the language has this sound. The first is the one to open on. */
  positions: Position[];
}

const EVERYWHERE: Position[] = ['initial', 'medial', 'final', 'any'];
const NOT_FINAL: Position[] = ['initial', 'medial', 'any'];
const NOT_INITIAL: Position[] = ['final', 'medial', 'any'];

type Row = [sound: string, name: string, examples: string, positions?: Position[]];

const ROWS: Record<SpokenLanguage, Partial<Record<SoundGroup, Row[]>>> = {
  en: {
    Plosives: [
      ['p', 'p', 'pig apple cup'],
      ['b', 'b', 'ball rabbit web'],
      ['t', 't', 'toe guitar hat'],
      ['d', 'd', 'dog ladder bed'],
      ['k', 'k', 'cat bucket duck'],
      ['g', 'g', 'goat tiger pig'],
    ],
    Nasals: [
      ['m', 'm', 'moon hammer drum'],
      ['n', 'n', 'nose bunny sun'],
      ['ŋ', 'ng', 'ring finger', NOT_INITIAL],
    ],
    Fricatives: [
      ['f', 'f', 'fish muffin leaf'],
      ['v', 'v', 'van oven five'],
      ['θ', 'th (thin)', 'thumb birthday bath'],
      ['ð', 'th (this)', 'this feather smooth', ['medial', 'initial', 'final', 'any']],
      ['s', 's', 'sun castle bus'],
      ['z', 'z', 'zoo puzzle nose'],
      ['ʃ', 'sh', 'shoe ocean fish'],
      ['ʒ', 'zh', 'treasure', ['medial', 'any']],
      ['h', 'h', 'hat beehive', NOT_FINAL],
    ],
    Affricates: [
      ['tʃ', 'ch', 'chair kitchen watch'],
      ['dʒ', 'j', 'jam magic cage'],
    ],
    'Liquids and glides': [
      ['l', 'l', 'leaf balloon ball'],
      ['r', 'r', 'rain carrot'],
      ['w', 'w', 'web kiwi', NOT_FINAL],
      ['j', 'y', 'yes yo-yo', NOT_FINAL],
    ],
    Clusters: [
      ['s-clusters', 's-clusters', 'star spoon snake'],
      ['l-clusters', 'l-clusters', 'blue clock flag'],
      ['r-clusters', 'r-clusters', 'tree frog crab'],
    ],
  },
  nl: {
    Plosives: [
      ['p', 'p', 'poes appel aap'],
      ['b', 'b', 'bal kabouter', NOT_FINAL],
      ['t', 't', 'teen water boot'],
      ['d', 'd', 'deur ladder', NOT_FINAL],
      ['k', 'k', 'koe beker boek'],
    ],
    Nasals: [
      ['m', 'm', 'maan emmer boom'],
      ['n', 'n', 'neus banaan zon'],
      ['ŋ', 'ng', 'ring vinger', NOT_INITIAL],
    ],
    Fricatives: [
      ['f', 'f', 'fiets tafel duif'],
      ['v', 'v', 'vis oven', NOT_FINAL],
      ['s', 's', 'sok kussen huis'],
      ['z', 'z', 'zon ezel', NOT_FINAL],
      ['ʃ', 'sj', 'sjaal meisje douche'],
      ['x', 'g / ch', 'geit vogel oog'],
      ['h', 'h', 'huis eekhoorn', NOT_FINAL],
    ],
    'Liquids and glides': [
      ['l', 'l', 'lamp ballon bal'],
      ['r', 'r', 'raam toren deur'],
      ['ʋ', 'w', 'wip kiwi leeuw'],
      ['j', 'j', 'jas aaien haai'],
    ],
    Clusters: [
      ['s-clusters', 's-clusters', 'ster spin schaap'],
      ['l-clusters', 'l-clusters', 'bloem klok fles'],
      ['r-clusters', 'r-clusters', 'trein broek kraan'],
    ],
  },
};

/** The consonant that every cluster of a family holds. */
export const CLUSTER_CONSONANT: Record<ClusterFamily, string> = {
  's-clusters': 's',
  'l-clusters': 'l',
  'r-clusters': 'r',
};
const FAMILIES = new Set<string>(CLUSTER_FAMILIES);
export const isClusterFamily = (sound: string): sound is ClusterFamily => FAMILIES.has(sound);

function builtIn(language: Language): SoundInfo[] {
  return SOUND_GROUPS.flatMap((group) =>
    (ROWS[spokenLanguage(language)][group] ?? []).map(([sound, name, examples, positions = EVERYWHERE]) => ({
      sound,
      name,
      symbol: isClusterFamily(sound) ? `${CLUSTER_CONSONANT[sound]}+` : sound,
      examples: examples.split(' '),
      group,
      positions: language === 'en-GB' && (sound === 'r' || sound === 'r-clusters') ? NOT_FINAL : positions,
    })),
  );
}

const BUILT_IN: Record<Language, SoundInfo[]> = {
  'en-US': builtIn('en-US'),
  'en-GB': builtIn('en-GB'),
  nl: builtIn('nl'),
};

/** How to show any sound, also a therapist's own or one that the language's catalogue lacks. */
export function soundInfo(language: Language, sound: string): SoundInfo {
  const known = BUILT_IN[language].find((info) => info.sound === sound);
  if (known) return known;
  const own = ownSoundName(sound);
  const name = own ?? sound;
  // A tag says nothing of where in the word its sound is.
  const positions: Position[] = own === null ? EVERYWHERE : ['any'];
  return { sound, name, symbol: [...name].slice(0, 2).join('').trim(), examples: [], group: 'Your own', positions };
}

/** The sounds that a therapist can aim at, in the order to show them, with their own sounds last. */
export const soundCatalogue = (language: Language, ownSoundNames: Iterable<string> = []): SoundInfo[] => [
  ...BUILT_IN[language],
  ...[...new Set(ownSoundNames)].sort().map((name) => soundInfo(language, ownSound(name))),
];
