import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { KeyboardAvoidingView } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { pressButton, startOnJob } from '../../../test/native/app-harness';
import { TapGuard } from '../components/TapGuard';

// A browser applies the class names as CSS. On a phone NativeWind converts them to styles.
const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
  {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

function getHostView(component) {
  return screen.UNSAFE_getAllByType(component).at(-1).findByType('View');
}

function waitForTapGuard() {
  return waitFor(() => expect(getHostView(TapGuard)).not.toHaveStyle({ pointerEvents: 'none' }));
}

beforeAll(setupAllComponents);

beforeEach(async () => {
  registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
  await startOnJob();
});

test('the keyboard avoiding view fills the screen', () => {
  expect(getHostView(KeyboardAvoidingView)).toHaveStyle({ flexGrow: 1, paddingBottom: 0 });
});

test('an input in a sheet is styled', async () => {
  await waitForTapGuard();
  await pressButton('Follow-up appointment');

  expect(await screen.findByLabelText('Note (optional)')).toHaveStyle({
    fontFamily: 'Roboto_400Regular',
    borderWidth: 1.5,
  });
});

test('a step button is at least 56 px high', async () => {
  const button = await screen.findByRole('button', { name: 'Follow-up appointment' });

  expect(button).toHaveStyle({ minHeight: 56 });
});
