export const errors = {
  network: 'Bowlwise can’t connect. Check your connection and try again.',
  server: 'Bowlwise is having trouble right now. Please try again in a moment.',
  device: 'Your phone couldn’t finish that. Check that it has free space, then try again.',
  storage: 'Your records couldn’t be opened. Nothing has been deleted. Check that your phone has free space.',
  tooLong: 'Use at most {{max}} characters.',
  rateLimited_one: 'That was a lot of tries. Please try again in a minute.',
  rateLimited_other: 'That was a lot of tries. Please try again in {{count}} minutes.',
};
