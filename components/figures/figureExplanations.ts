export const FIGURE_EXPLANATIONS = {
  profit: {
    title: 'Profit',
    message:
      'Income minus expenses and the cost of your time. Above zero, the work paid more than your hourly rate.',
  },
  roi: {
    title: 'ROI',
    message:
      'Return on investment: profit divided by cost. At 100 % you got back twice what you put in. With no cost there is no ROI.',
  },
  cashProfit: {
    title: 'Cash profit',
    message: 'Income minus expenses, before the cost of your time. This is the money that is left.',
  },
  earnedPerHour: {
    title: 'Earned per hour',
    message: 'Cash profit divided by the hours you tracked. Compare it with your hourly rate.',
  },
  cost: { title: 'Cost', message: 'Expenses plus the cost of your time.' },
  timeCost: {
    title: 'Time cost',
    message: 'The hours of each entry times the hourly rate it was saved with.',
  },
  time: {
    title: 'Time',
    message:
      'The time you logged in this period, without pauses. A running timer counts once you stop it.',
  },
  income: { title: 'Income', message: 'The income dated in this period.' },
  expenses: {
    title: 'Expenses',
    message:
      'The expenses dated in this period. Each project carries only its share of a shared expense.',
  },
  breakEven: {
    title: 'Amount to break even',
    message: 'The income a project still needs to cover all it has ever cost, your time included.',
  },
};

export type FigureKind = keyof typeof FIGURE_EXPLANATIONS;
