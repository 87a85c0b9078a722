export const colors = {
  white: '#FFFFFF',
  black: '#000000',
  text: '#171A21',
  secondaryText: '#5B6472',
  mutedIcon: '#838D9F',
  background: '#F3F5F8',
  divider: '#E8EBF0',
  outline: '#C3CAD6',
  header: '#171A21',
  headerSecondaryText: '#B9C0CC',
  headerControl: '#2C313C',
  error: '#B3261E',
};

export const statusColors = {
  neutral: {text: '#434B58', fill: colors.divider},
  success: {text: '#0B6B43', fill: '#DFF5EA'},
  warning: {text: '#7A5200', fill: '#FFF1CC'},
  error: {text: colors.error, fill: '#FDE5E3'},
};

export type StatusTone = keyof typeof statusColors;
