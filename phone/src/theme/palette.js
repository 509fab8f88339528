// CommonJS, because Tailwind and the Expo config load this file without a bundler.
const palette = {
  chrome: '#0E1A1C',
  'chrome-raised': '#1D2F32',
  'on-chrome': '#FFFFFF',
  'on-chrome-muted': '#B4C6C8',
  accent: '#7FDCD2',
  ground: '#EDF1F2',
  card: '#FFFFFF',
  line: '#D5DDDF',
  'line-strong': '#74868A',
  ink: '#101C1E',
  'ink-muted': '#4C5C60',
  action: '#0B6B6B',
  'action-pressed': '#085252',
  'action-tint': '#DDF1EF',
  time: '#854A00',
  'time-tint': '#FDF0D5',
  'time-bright': '#FFC861',
  done: '#17692F',
  'done-tint': '#DFF3E3',
  danger: '#B81F24',
  'danger-tint': '#FDE7E7',
};

module.exports = { palette };
