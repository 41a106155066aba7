import type { meetingStatus } from '../../../src/db/tables/messages.ts';
import {
  NORDWELL_ADMIN,
  NORDWELL_BUYER,
  NORDWELL_SALES,
  type CompanySlug,
  type PersonKey,
} from './companies.ts';

export interface DemoMeeting {
  status: (typeof meetingStatus.enumValues)[number];
  /** Negative for a meeting in the past. */
  daysFromNow: number;
  utcHour: number;
  place: string;
}

export interface DemoMessage {
  sender: PersonKey;
  ageHours: number;
  text: string;
  recipient?: PersonKey;
  meeting?: DemoMeeting;
}

/** A conversation between Nordwell Pumps and `partner`. */
export interface DemoThread {
  partner: CompanySlug;
  /** How many of the last messages nobody at Nordwell Pumps has read. */
  unreadCount: number;
  messages: [DemoMessage, ...DemoMessage[]];
}

export const demoThreads: DemoThread[] = [
  {
    partner: 'brauwerk',
    unreadCount: 2,
    messages: [
      {
        sender: ['brauwerk', 0],
        ageHours: 52,
        text: 'The dosing skid has run for six months without a fault. We would like to talk about the bottle washer next.',
      },
      {
        sender: NORDWELL_SALES,
        ageHours: 51,
        text: 'That is good to hear! What flow and temperature does the caustic bath need?',
      },
      {
        sender: ['brauwerk', 2],
        ageHours: 50,
        text: 'About 90 m³/h at 80 °C. There is a lot of label pulp in it.',
      },
      {
        sender: NORDWELL_SALES,
        ageHours: 27,
        text: 'Then I suggest an open impeller. We have one on our stand this week.',
      },
      {
        sender: NORDWELL_ADMIN,
        ageHours: 26,
        text: 'Come and see it. The coffee is on us.',
        meeting: { status: 'accepted', daysFromNow: 1, utcHour: 9, place: 'Hall 13, stand C42' },
      },
      {
        sender: ['brauwerk', 0],
        ageHours: 0.4,
        text: 'See you there. I will bring Clara from purchasing.',
      },
      {
        sender: ['brauwerk', 1],
        ageHours: 0.3,
        text: 'Could you have a price for three units ready?',
        recipient: NORDWELL_SALES,
      },
    ],
  },
  {
    partner: 'tidemark',
    unreadCount: 1,
    messages: [
      {
        sender: NORDWELL_SALES,
        ageHours: 25,
        text: 'Congratulations on the launch! We build seawater cooling pumps in bronze and duplex. May we quote for the next two hulls?',
        recipient: ['tidemark', 0],
      },
      {
        sender: ['tidemark', 0],
        ageHours: 22,
        text: 'Please do. Weight matters more to us than price.',
      },
      {
        sender: NORDWELL_SALES,
        ageHours: 21,
        text: '',
        meeting: { status: 'rescheduled', daysFromNow: 2, utcHour: 8, place: 'Hall 13, stand C42' },
      },
      {
        sender: ['tidemark', 1],
        ageHours: 2,
        text: 'The morning is taken. Would the afternoon work?',
        meeting: {
          status: 'proposed',
          daysFromNow: 2,
          utcHour: 14,
          place: 'Café at the north entrance',
        },
      },
    ],
  },
  {
    partner: 'hansefilter',
    unreadCount: 1,
    messages: [
      {
        sender: ['hansefilter', 1],
        ageHours: 6,
        text: 'Hello from the other side of Hamburg! We need 40 feed pumps a year for our membrane skids. Who is the right person to talk to?',
        recipient: NORDWELL_ADMIN,
      },
    ],
  },
  {
    partner: 'aquaverne',
    unreadCount: 0,
    messages: [
      {
        sender: NORDWELL_ADMIN,
        ageHours: 170,
        text: 'We read about your night-flow pilot. Our boosters can follow a pressure schedule without an extra controller.',
      },
      {
        sender: ['aquaverne', 0],
        ageHours: 150,
        text: 'Interesting. Can you present it to our engineers?',
        meeting: {
          status: 'accepted',
          daysFromNow: 8,
          utcHour: 12,
          place: 'Aquaverne head office, Lyon',
        },
      },
      {
        sender: NORDWELL_ADMIN,
        ageHours: 30,
        text: 'The trains are booked. We will bring the test curves.',
      },
    ],
  },
  {
    partner: 'skarven',
    unreadCount: 0,
    messages: [
      {
        sender: NORDWELL_BUYER,
        ageHours: 100,
        text: 'Can you bring forward 60 seals from our March order?',
      },
      {
        sender: ['skarven', 1],
        ageHours: 98,
        text: 'Shall we go through the whole forecast?',
        meeting: { status: 'declined', daysFromNow: 3, utcHour: 10, place: 'Video call' },
      },
      {
        sender: NORDWELL_BUYER,
        ageHours: 97,
        text: 'I am at the fair that day, sorry. Only the 60 are urgent.',
      },
      { sender: ['skarven', 1], ageHours: 75, text: 'No problem. They leave Bergen on Thursday.' },
    ],
  },
  {
    partner: 'kestrelway',
    unreadCount: 0,
    messages: [
      {
        sender: ['kestrelway', 1],
        ageHours: 130,
        text: 'Here is a slot to plan the Lyon shipments.',
        meeting: { status: 'cancelled', daysFromNow: 4, utcHour: 13, place: 'Video call' },
      },
      {
        sender: NORDWELL_BUYER,
        ageHours: 120,
        text: 'Your timetable answered everything, so we can skip the call. Rail it is.',
      },
    ],
  },
  {
    partner: 'greenfurrow',
    unreadCount: 0,
    messages: [
      {
        sender: ['greenfurrow', 0],
        ageHours: 600,
        text: 'Would you like to see the almond grove before you quote?',
        meeting: {
          status: 'accepted',
          daysFromNow: -18,
          utcHour: 9,
          place: 'Finca Los Almendros, Murcia',
        },
      },
      {
        sender: ['greenfurrow', 0],
        ageHours: 260,
        text: 'The order for twelve solar pumps is signed. Thank you for making the trip.',
      },
      {
        sender: NORDWELL_SALES,
        ageHours: 258,
        text: 'Thank you, Lucía! The first four ship in five weeks.',
      },
    ],
  },
];
