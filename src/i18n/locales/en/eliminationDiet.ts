export const eliminationDiet = {
  notice: {
    outsideDiet: 'Not part of {{name}}’s diet',
    trialFood: 'One of the trial’s foods',
    remaining_one: 'Only {{food}} for one more day.',
    remaining_other: 'Only {{food}} for {{count}} more days.',
    untilComplete: 'Only {{food}} until the diet is complete.',
    from: 'Only {{food}} from {{date}}.',
    mark: 'Mark as a trial food',
    unmark: 'Remove from the trial’s foods',
    marked: 'Added to the trial’s foods',
    unmarked: 'Removed from the trial’s foods',
  },
};
