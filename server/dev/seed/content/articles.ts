import type { Cover } from '../artwork/covers.ts';
import type { CompanySlug, PersonKey } from './companies.ts';

export interface DemoArticle {
  /** The name of a file in `articles/`, whose first line is the title. */
  slug: string;
  company: CompanySlug;
  ageDays: number;
  status?: 'draft' | 'deleted';
  cover?: Cover;
  comments?: [author: PersonKey, body: string][];
}

export const demoArticles: DemoArticle[] = [
  {
    slug: 'water-per-litre',
    company: 'brauwerk',
    ageDays: 0.12,
    cover: ['bubbles', 'amber'],
    comments: [
      [
        ['nordwell', 1],
        'Congratulations to the whole cellar team. The apprentices earned those crates.',
      ],
      [
        ['muellerhoff', 0],
        'We rebuilt two bottle washers last year. Happy to share what we would do differently.',
      ],
    ],
  },
  {
    slug: 'oversized-pumps',
    company: 'nordwell',
    ageDays: 4,
    cover: ['impeller', 'ocean'],
    comments: [
      [
        ['polderveld', 1],
        'I walked our whey line after reading this and found four half-closed valves.',
      ],
      [
        ['voltaro', 1],
        'Good advice. Where the demand varies during the day, a drive beats trimming.',
      ],
      [
        ['nordwell', 3],
        'Agreed, Marco. We trim for a steady duty and fit a drive for everything else.',
      ],
      [
        ['harborlight', 0],
        'Do you audit hotels too? We have seven pools and a frightening power bill.',
      ],
      [
        ['calorwerk', 0],
        'The same goes for heat exchangers. Everyone adds a margin and nobody adds them up.',
      ],
    ],
  },
  {
    slug: 'hybrid-vessel',
    company: 'tidemark',
    ageDays: 1.1,
    cover: ['waves', 'lagoon'],
    comments: [[['cellwright', 0], 'A proud day for our battery team as well. Fair winds!']],
  },
  {
    slug: 'vibration-basics',
    company: 'lumora',
    ageDays: 2.3,
    cover: ['spectrum', 'violet'],
    comments: [[['gaugeline', 0], 'This table should hang in every workshop.']],
  },
  {
    slug: 'rail-freight',
    company: 'kestrelway',
    ageDays: 6,
    cover: ['crates', 'ember'],
    comments: [
      [['nordwell', 2], 'Does the same rule hold for Hamburg to Lyon?'],
      [['kestrelway', 1], 'It does, with three departures a week. I will send you the timetable.'],
    ],
  },
  { slug: 'night-flow', company: 'aquaverne', ageDays: 8, cover: ['pipes', 'lagoon'] },
  {
    slug: 'seal-failures',
    company: 'skarven',
    ageDays: 11,
    cover: ['tiles', 'forest'],
    comments: [[['nordlys', 1], 'Guilty of the first one, twice. The level switch is on order.']],
  },
  { slug: 'hygienic-design', company: 'muellerhoff', ageDays: 13, cover: ['pipes', 'violet'] },
  { slug: 'trade-fair', company: 'cobaltfinch', ageDays: 15, cover: ['tiles', 'ember'] },
  {
    slug: 'test-bay',
    company: 'nordwell',
    ageDays: 19,
    cover: ['pipes', 'ocean'],
    comments: [
      [['thermavik', 1], 'Can you test at 16 bar and 120 °C at the same time?'],
      [['nordwell', 0], 'Yes, and you are welcome to watch. Jonas will be in touch.'],
    ],
  },
  { slug: 'variable-speed', company: 'voltaro', ageDays: 24, cover: ['impeller', 'ember'] },
  { slug: 'printed-moulds', company: 'ostraforge', ageDays: 31 },
  { slug: 'solar-irrigation', company: 'greenfurrow', ageDays: 38, cover: ['waves', 'forest'] },
  {
    slug: 'cavitation',
    company: 'nordwell',
    ageDays: 47,
    cover: ['bubbles', 'ocean'],
    comments: [[['greenfurrow', 1], 'It was the strainer. It is always the strainer.']],
  },
  { slug: 'winter-offer', company: 'nordwell', ageDays: 66, status: 'deleted' },
  { slug: 'spare-parts', company: 'nordwell', ageDays: 89, cover: ['crates', 'ocean'] },
  {
    slug: 'district-heating-draft',
    company: 'nordwell',
    ageDays: 1,
    status: 'draft',
    cover: ['spectrum', 'amber'],
  },
];
