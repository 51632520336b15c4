import { createStore, del, get, set } from 'idb-keyval';
import type { LargeValues } from './types';

const store = createStore('stl-large', 'values');

export const largeValues: LargeValues = {
  read: (name) => get<string>(name, store),
  write: (name, text) => set(name, text, store),
  remove: (name) => del(name, store),
};
