const { palette } = require('../../src/theme/palette');

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'GlazedayWatch',
  displayName: 'Glazeday',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  frameworks: ['SwiftUI', 'WatchConnectivity'],
  colors: {
    $accent: palette.accent,
    Chrome: palette.chrome,
    OnChromeMuted: palette['on-chrome-muted'],
    TimeBright: palette['time-bright'],
    Danger: palette.danger,
  },
};
