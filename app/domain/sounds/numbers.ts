import type { SpokenLanguage } from '@contract/sounds';
import { items } from './table';

const NAMES: Record<SpokenLanguage, { small: string[]; tens: string[]; hundred: string; thousand: string }> = {
  en: {
    small: items(`zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
      seventeen eighteen nineteen`),
    tens: items('twenty thirty forty fifty sixty seventy eighty ninety'),
    hundred: 'hundred',
    thousand: 'thousand',
  },
  nl: {
    small: items(`nul één twee drie vier vijf zes zeven acht negen tien elf twaalf dertien veertien vijftien zestien
      zeventien achttien negentien`),
    tens: items('twintig dertig veertig vijftig zestig zeventig tachtig negentig'),
    hundred: 'honderd',
    thousand: 'duizend',
  },
};

function spell(language: SpokenLanguage, value: number): string[] {
  const { small, tens, hundred, thousand } = NAMES[language];
  if (value < 20) return small.slice(value, value + 1);
  const unit = value < 100 ? 10 : value < 1000 ? 100 : 1000;
  const count = Math.floor(value / unit);
  const rest = value % unit ? spell(language, value % unit) : [];
  if (unit === 10) {
    const ten = tens.slice(count - 2, count - 1);
    return language === 'nl' && rest.length ? [...rest, 'en', ...ten] : [...ten, ...rest];
  }
  const times = language === 'nl' && count === 1 ? [] : spell(language, count);
  return [...times, unit === 100 ? hundred : thousand, ...rest];
}

/** The words for a run of digits. One that is too long to be a count, or starts with 0, is read digit by digit. */
export const numberWords = (language: SpokenLanguage, digits: string): string[] =>
  /^[1-9]\d{0,5}$/.test(digits)
    ? spell(language, Number(digits))
    : [...digits].flatMap((digit) => spell(language, Number(digit)));
