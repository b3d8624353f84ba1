import {expect, it} from 'vitest';
import {animalKey} from './animals';

it.each([
  ['manta ray', ['Manta', 'mantas', 'MANTA-RAYS', ' manta  ray (rare)']],
  ['octopus', ['Octopuses', 'octopi']],
  ['goby', ['Gobies']],
  ['napoleon wrasse', ['Napoléon wrasses', 'Maori wrasse']],
  ['anemonefish', ['clown fish', 'Anemone fishes']],
  ['sea bass', ['Sea Bass']],
  ['anthias', ['Anthias']],
  ['ウミガメ', ['ウミガメ']],
])('%s has one key', (key, spellings) => {
  expect(new Set([key, ...spellings].map(animalKey))).toEqual(new Set([key]));
});
