export const SAMPLE_ACTIVITY_NAMES = ['Coding', 'Design', 'Marketing', 'Support'] as const;

type ActivityName = (typeof SAMPLE_ACTIVITY_NAMES)[number];

export interface SampleProject {
  name: string;
  monthlyBudgetHours: number;
  /** Relative share of the tracked entries. */
  entryWeight: number;
  tasks: [activity: ActivityName, note: string][];
  /** A weekly payout that grows over the year. Amounts are major units; weekday 0 is Sunday. */
  payout: { note: string; weekday: number; firstAmount: number; lastAmount: number };
  releases: [daysAgo: number, version: string, whatShipped: string, why: string][];
}

export const SAMPLE_PROJECTS: SampleProject[] = [
  {
    name: 'Inkwell',
    monthlyBudgetHours: 40,
    entryWeight: 7,
    tasks: [
      ['Coding', 'Markdown tables'],
      ['Coding', 'Search index'],
      ['Coding', 'Sync conflicts'],
      ['Design', 'Editor themes'],
      ['Marketing', 'Launch post'],
      ['Support', 'Reply to reviews'],
    ],
    payout: { note: 'App Store payout', weekday: 4, firstAmount: 40, lastAmount: 980 },
    releases: [
      [245, '1.8', 'Export to PDF and ePub.', 'Writers could finish a book without leaving.'],
      [122, '2.0', 'A new editor with focus mode.', 'Featured in a productivity round-up.'],
      [71, '2.2', 'Folders and tags.', 'Large libraries had become hard to browse.'],
      [38, '2.3', 'Yearly plan with a free trial.', 'A third of new customers now pay yearly.'],
      [3, '2.4', 'Markdown tables and a faster search.', 'The most requested feature in reviews.'],
    ],
  },
  {
    name: 'Trailmark',
    monthlyBudgetHours: 10,
    entryWeight: 7,
    tasks: [
      ['Coding', 'Offline map tiles'],
      ['Coding', 'Route recording'],
      ['Coding', 'Elevation profile'],
      ['Design', 'Onboarding screens'],
      ['Marketing', 'Beta invitations'],
    ],
    payout: { note: 'Early access', weekday: 1, firstAmount: 5, lastAmount: 90 },
    releases: [
      [64, '0.8 beta', 'Route recording with elevation.', 'First build that works on a real hike.'],
      [9, '0.9 beta', 'Offline maps for three regions.', 'Testers lose signal on most trails.'],
    ],
  },
  {
    name: 'Pingbird',
    monthlyBudgetHours: 10,
    entryWeight: 2,
    tasks: [
      ['Coding', 'Status pages'],
      ['Support', ''],
      ['Marketing', 'Comparison page'],
    ],
    payout: { note: 'Subscriptions', weekday: 2, firstAmount: 70, lastAmount: 330 },
    releases: [
      [230, '1.6', 'Checks from three regions.', 'Ended the false alarms at night.'],
      [24, '1.7', 'Public status pages.', 'Each page links back to Pingbird.'],
    ],
  },
  {
    name: 'Icon Kit',
    monthlyBudgetHours: 8,
    entryWeight: 1,
    tasks: [
      ['Design', 'Weather set'],
      ['Marketing', 'Preview images'],
    ],
    payout: { note: 'Marketplace payout', weekday: 2, firstAmount: 40, lastAmount: 75 },
    releases: [],
  },
];

export const SAMPLE_PURCHASES = [
  { category: 'Domains', note: 'Domain renewal', amountMinor: 1200 },
  { category: 'Marketing', note: 'Newsletter ad', amountMinor: 15_000 },
  { category: 'Software', note: 'Font licence', amountMinor: 4900 },
  { category: 'Marketing', note: 'Search ads', amountMinor: 6450 },
  { category: 'Fees', note: 'Payment fees', amountMinor: 2380 },
];
