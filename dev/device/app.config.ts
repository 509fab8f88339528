import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createAppConfig } from '../../phone/config/create-app-config';

// Its own id lets this app be installed beside the production app.
const iosBundleId = `${process.env.GLAZEDAY_IOS_BUNDLE_ID ?? 'com.example.glazeday'}.dev`;

const config = createAppConfig({
  name: 'Glazeday Dev',
  scheme: 'glazeday-dev',
  iosBundleId,
  androidPackage: 'com.example.glazeday.dev',
  appleTeamId: process.env.GLAZEDAY_APPLE_TEAM_ID,
  phoneDirectory: '../../phone',
});

export default {
  ...config,
  ios: {
    ...config.ios,
    // Metro and the emulators speak plain HTTP. Android's debug variant allows that already.
    infoPlist: {
      ...config.ios?.infoPlist,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
} satisfies ExpoConfig;
