import type { DemoCompany } from './demoCompany.ts';

/** Nordwell Pumps and the companies that are linked with it. */
export const coreCompanies = {
  nordwell: {
    name: 'Nordwell Pumps',
    industry: 'manufacturing',
    sizeBand: '51-200',
    country: 'DE',
    city: 'Hamburg',
    description:
      'We design and build centrifugal and dosing pumps for water, food and marine plants. Family-owned since 1974, with our own test bay on the Elbe and service engineers on call across northern Europe.',
    offerings: ['Pumps', 'Dosing systems', 'Pump maintenance', 'Energy audits'],
    needs: ['Mechanical seals', 'Electric motors', 'Castings', 'Sensors', 'Freight'],
    people: [
      ['Ingrid Sørensen', 'Managing Director'],
      ['Jonas Weidner', 'Sales Manager'],
      ['Priya Raman', 'Head of Purchasing'],
      ['Malte Brüggemann', 'Service Engineer'],
      ['Sofia Carvalho', 'Marketing Lead'],
    ],
  },
  brauwerk: {
    name: 'Brauwerk Elbtal',
    industry: 'food_and_beverage',
    sizeBand: '51-200',
    country: 'DE',
    city: 'Dresden',
    description:
      'An independent brewery that fills 180,000 hectolitres a year and bottles for a dozen smaller neighbours. We are rebuilding our cellar to halve the water that each litre of beer takes.',
    offerings: ['Contract brewing', 'Bottling'],
    needs: ['Pumps', 'Stainless tanks', 'Packaging', 'Freight'],
    people: [
      ['Henrik Vogt', 'Technical Director'],
      ['Clara Nowak', 'Purchasing Manager'],
      ['Timo Reuter', 'Master Brewer'],
    ],
  },
  skarven: {
    name: 'Skarven Seals',
    industry: 'manufacturing',
    sizeBand: '11-50',
    country: 'NO',
    city: 'Bergen',
    description:
      'Mechanical seals for salt water, slurries and anything else that eats ordinary ones. Standard sizes ship in 48 hours.',
    offerings: ['Mechanical seals', 'Gaskets'],
    needs: ['CNC machining', 'Coatings', 'Freight'],
    people: [
      ['Eirik Haugland', 'Managing Director'],
      ['Maren Tveit', 'Key Account Manager'],
    ],
  },
  kestrelway: {
    name: 'Kestrelway Freight',
    industry: 'logistics',
    sizeBand: '201-1000',
    country: 'NL',
    city: 'Rotterdam',
    description:
      'Road, rail and short-sea freight for machinery makers, with our own crating shop and customs desk.',
    offerings: ['Freight', 'Warehousing', 'Customs clearance'],
    needs: ['Fleet charging', 'Packaging', 'Insurance'],
    people: [
      ['Sanne de Wit', 'Commercial Director'],
      ['Bram Kuiper', 'Route Planner'],
      ['Yusuf Demir', 'Customs Specialist'],
    ],
  },
  voltaro: {
    name: 'Voltaro Drives',
    industry: 'electronics',
    sizeBand: '201-1000',
    country: 'IT',
    city: 'Bologna',
    description:
      'High-efficiency motors and variable-speed drives from 0.5 to 400 kW, wound and tested in Emilia-Romagna.',
    offerings: ['Electric motors', 'Frequency converters'],
    needs: ['Castings', 'Circuit boards', 'Freight'],
    people: [
      ['Giulia Ferranti', 'Export Director'],
      ['Marco Bellandi', 'Application Engineer'],
    ],
  },
  aquaverne: {
    name: 'Aquaverne',
    industry: 'energy',
    sizeBand: '1000+',
    country: 'FR',
    city: 'Lyon',
    description:
      'We run drinking-water and wastewater plants for 140 municipalities, and turn their sludge into biogas.',
    offerings: ['Water treatment', 'Biogas'],
    needs: ['Pumps', 'Dosing systems', 'Sensors', 'Valves'],
    people: [
      ['Camille Roussel', 'Procurement Director'],
      ['Idris Benali', 'Plant Manager'],
      ['Léa Fontaine', 'Process Engineer'],
    ],
  },
  ostraforge: {
    name: 'Ostraforge Castings',
    industry: 'manufacturing',
    sizeBand: '201-1000',
    country: 'CZ',
    city: 'Ostrava',
    description:
      'Iron, bronze and duplex steel castings from 2 kg to 4 tonnes. Printed sand moulds give you a first part in ten days.',
    offerings: ['Castings', 'Prototyping'],
    needs: ['Energy audits', 'Coatings', 'Freight'],
    people: [
      ['Tomáš Krejčí', 'Sales Director'],
      ['Eliška Marek', 'Quality Manager'],
    ],
  },
  tidemark: {
    name: 'Tidemark Yards',
    industry: 'construction',
    sizeBand: '201-1000',
    country: 'DK',
    city: 'Esbjerg',
    description:
      'Builders of crew boats and service vessels for offshore wind, with two covered docks on the North Sea.',
    offerings: ['Shipbuilding', 'Ship repair'],
    needs: ['Pumps', 'Valves', 'Coatings', 'Batteries'],
    people: [
      ['Freja Lindholm', 'Head of Procurement'],
      ['Anders Kjær', 'Chief Engineer'],
    ],
  },
  lumora: {
    name: 'Lumora Sensing',
    industry: 'electronics',
    sizeBand: '11-50',
    country: 'FI',
    city: 'Tampere',
    description:
      'Wireless vibration and pressure sensors that run five years on one battery and install in five minutes.',
    offerings: ['Sensors', 'Condition monitoring'],
    needs: ['Circuit boards', 'Batteries', 'Certification'],
    people: [
      ['Aino Virtala', 'Co-founder'],
      ['Mikko Salmi', 'Solutions Engineer'],
    ],
  },
  greenfurrow: {
    name: 'Greenfurrow Irrigation',
    industry: 'agriculture',
    sizeBand: '51-200',
    country: 'ES',
    city: 'Murcia',
    description:
      'Drip irrigation for orchards and greenhouses, planned field by field and powered by the sun.',
    offerings: ['Irrigation systems'],
    needs: ['Pumps', 'Filters', 'Solar panels'],
    people: [
      ['Lucía Navarro', 'General Manager'],
      ['Andrés Molina', 'Field Engineer'],
    ],
  },
  cobaltfinch: {
    name: 'Cobalt & Finch',
    industry: 'consulting',
    sizeBand: '11-50',
    country: 'GB',
    city: 'Manchester',
    description:
      'We help family-owned manufacturers enter new export markets: research, first meetings and distributor contracts.',
    offerings: ['Export consulting', 'Market research'],
    needs: ['Translation', 'Legal advice'],
    people: [
      ['Harriet Okafor', 'Partner'],
      ['Callum Reid', 'Consultant'],
    ],
  },
} satisfies Record<string, DemoCompany>;
