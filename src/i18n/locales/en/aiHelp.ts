export const aiHelp = {};
