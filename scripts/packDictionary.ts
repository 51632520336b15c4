// Packs the CMU Pronouncing Dictionary into one string that the app searches in place.
import { dictionary } from 'cmu-pronouncing-dictionary';
import { writeFileSync } from 'node:fs';
import { pack } from './dictionary/pack';

writeFileSync('app/domain/sounds/dictionary.generated.json', JSON.stringify(pack(dictionary)));
