export const PROJECT_COLORS = [
  { name: 'Blue', hex: '#2A6FC0' },
  { name: 'Orange', hex: '#D9620F' },
  { name: 'Teal', hex: '#0B8F87' },
  { name: 'Purple', hex: '#7A4BD8' },
  { name: 'Pink', hex: '#CF2F7F' },
  { name: 'Green', hex: '#4C8F1C' },
  { name: 'Gold', hex: '#A87700' },
  { name: 'Slate', hex: '#5A6B85' },
] as const;
