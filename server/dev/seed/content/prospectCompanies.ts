import type { DemoCompany } from './demoCompany.ts';

/** Likely customers and suppliers of Nordwell Pumps. */
export const prospectCompanies = {
  muellerhoff: {
    name: 'Müllerhoff Anlagenbau',
    industry: 'manufacturing',
    sizeBand: '201-1000',
    country: 'DE',
    city: 'Hamburg',
    description:
      'Turnkey process plants for dairies, breweries and juice makers, from the first flow diagram to commissioning.',
    offerings: ['Plant engineering', 'Stainless tanks'],
    needs: ['Pumps', 'Valves', 'Dosing systems'],
    people: [
      ['Katrin Müllerhoff', 'Managing Director'],
      ['Dennis Albers', 'Project Buyer'],
    ],
  },
  solvenna: {
    name: 'Solvenna Chemicals',
    industry: 'chemicals',
    sizeBand: '201-1000',
    country: 'BE',
    city: 'Antwerp',
    description:
      'Cleaning agents and water-treatment chemicals, blended to order and delivered in returnable containers.',
    offerings: ['Industrial cleaners', 'Coagulants'],
    needs: ['Dosing systems', 'Packaging', 'Freight'],
    people: [
      ['Pieter Claessens', 'Operations Director'],
      ['Noor El Amrani', 'Category Buyer'],
    ],
  },
  polderveld: {
    name: 'Polderveld Dairy',
    industry: 'food_and_beverage',
    sizeBand: '201-1000',
    country: 'NL',
    city: 'Leeuwarden',
    description: 'A cooperative of 310 farms that makes cheese, whey powder and very good butter.',
    offerings: ['Dairy ingredients'],
    needs: ['Pumps', 'Pump maintenance', 'Heat exchangers'],
    people: [
      ['Femke Hoekstra', 'Plant Director'],
      ['Joris Visser', 'Maintenance Manager'],
    ],
  },
  thermavik: {
    name: 'Thermavik',
    industry: 'energy',
    sizeBand: '201-1000',
    country: 'SE',
    city: 'Malmö',
    description:
      'District heating for 90,000 homes, more and more of it from data centres and seawater heat pumps.',
    offerings: ['District heating'],
    needs: ['Pumps', 'Heat exchangers', 'Energy audits'],
    people: [
      ['Linnea Ekström', 'Head of Networks'],
      ['Oskar Dahl', 'Strategic Buyer'],
    ],
  },
  helvane: {
    name: 'Helvane Biologics',
    industry: 'healthcare',
    sizeBand: '201-1000',
    country: 'CH',
    city: 'Basel',
    description:
      'Contract manufacturing of vaccines and enzymes, from clinical batches to commercial supply.',
    offerings: ['Contract manufacturing'],
    needs: ['Dosing systems', 'Cleanrooms', 'Filters'],
    people: [
      ['Nadine Aebischer', 'Head of Engineering'],
      ['Ravi Menon', 'Sourcing Lead'],
    ],
  },
  granvik: {
    name: 'Granvik Minerals',
    industry: 'other',
    sizeBand: '1000+',
    country: 'SE',
    city: 'Luleå',
    description:
      'We quarry and grind limestone and dolomite for steelworks, farms and paper mills around the Baltic.',
    offerings: ['Industrial minerals'],
    needs: ['Pumps', 'Conveyors'],
    people: [
      ['Stellan Nyberg', 'Supply Director'],
      ['Elsa Rautio', 'Site Engineer'],
    ],
  },
  brightpitch: {
    name: 'Brightpitch',
    industry: 'marketing',
    sizeBand: '1-10',
    country: 'IE',
    city: 'Dublin',
    description: 'Product films and campaigns for companies whose machines are hard to explain.',
    offerings: ['Video production', 'Campaigns'],
    needs: ['Translation'],
    people: [
      ['Aoife Brennan', 'Founder'],
      ['Conor Walsh', 'Producer'],
    ],
  },
  valvetta: {
    name: 'Valvetta',
    industry: 'manufacturing',
    sizeBand: '51-200',
    country: 'IT',
    city: 'Brescia',
    description:
      'Hygienic and marine valves in stainless steel and bronze, with actuators fitted and tested before dispatch.',
    offerings: ['Valves', 'Actuators'],
    needs: ['Castings', 'Gaskets', 'Pumps'],
    people: [
      ['Davide Zanetti', 'Sales Director'],
      ['Chiara Rota', 'Product Manager'],
    ],
  },
  rheinlauf: {
    name: 'Rheinlauf Motoren',
    industry: 'manufacturing',
    sizeBand: '51-200',
    country: 'DE',
    city: 'Mannheim',
    description:
      'Submersible and explosion-proof motors in small series, and rewinding of any make within a week.',
    offerings: ['Electric motors', 'Motor repair'],
    needs: ['Castings', 'Energy audits'],
    people: [
      ['Sabine Kessler', 'Managing Director'],
      ['Emre Aydin', 'Sales Engineer'],
    ],
  },
  hansefilter: {
    name: 'Hansefilter',
    industry: 'manufacturing',
    sizeBand: '11-50',
    country: 'DE',
    city: 'Hamburg',
    description:
      'Self-cleaning filters and membrane skids for cooling water, ballast water and breweries.',
    offerings: ['Filters', 'Membrane systems'],
    needs: ['Pumps', 'Dosing systems', 'Sensors'],
    people: [
      ['Lasse Petersen', 'Founder'],
      ['Amira Haddad', 'Head of Projects'],
    ],
  },
  calorwerk: {
    name: 'Calorwerk',
    industry: 'manufacturing',
    sizeBand: '51-200',
    country: 'AT',
    city: 'Linz',
    description:
      'Plate and tube heat exchangers that recover the warmth your process now sends down the drain.',
    offerings: ['Heat exchangers'],
    needs: ['Pumps', 'Gaskets', 'Freight'],
    people: [
      ['Florian Gruber', 'Head of Sales'],
      ['Verena Aigner', 'Design Engineer'],
    ],
  },
  tornero: {
    name: 'Tornero Precision',
    industry: 'manufacturing',
    sizeBand: '11-50',
    country: 'PT',
    city: 'Porto',
    description:
      'Five-axis machining of shafts and impellers, with a measuring report for every part.',
    offerings: ['CNC machining', 'Castings', 'Prototyping'],
    needs: ['Coatings', 'Freight'],
    people: [
      ['Inês Teixeira', 'Managing Partner'],
      ['Rui Macedo', 'Production Manager'],
    ],
  },
  nordlys: {
    name: 'Nordlys Aquafarms',
    industry: 'agriculture',
    sizeBand: '51-200',
    country: 'NO',
    city: 'Ålesund',
    description: 'Land-based salmon farms that recirculate 99 percent of their water.',
    offerings: ['Farmed fish'],
    needs: ['Pumps', 'Filters', 'Sensors', 'Pump maintenance'],
    people: [
      ['Sigrid Aasen', 'Operations Director'],
      ['Håkon Myhre', 'Technical Buyer'],
    ],
  },
  baltbridge: {
    name: 'Baltbridge Logistics',
    industry: 'logistics',
    sizeBand: '51-200',
    country: 'PL',
    city: 'Gdańsk',
    description:
      'Daily groupage between Poland, the Baltic states and Germany, and bonded storage at the port.',
    offerings: ['Freight', 'Warehousing'],
    needs: ['Fleet charging', 'Insurance'],
    people: [
      ['Agnieszka Wrona', 'Sales Director'],
      ['Kamil Sobczak', 'Dispatcher'],
    ],
  },
  gaugeline: {
    name: 'Gaugeline',
    industry: 'software',
    sizeBand: '11-50',
    country: 'EE',
    city: 'Tallinn',
    description:
      'Maintenance planning that technicians like to use, on any phone and without a signal.',
    offerings: ['Maintenance software', 'Condition monitoring'],
    needs: ['Sensors', 'Market research'],
    people: [
      ['Kadri Tamm', 'Chief Executive'],
      ['Rasmus Ilves', 'Partnerships Lead'],
    ],
  },
} satisfies Record<string, DemoCompany>;
