import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getEngine, pressButton, startOnJob } from '../../../../../test/native/app-harness';
import { listTemporaryFiles } from '../../../platform/temporary-files';

function drawLine(length) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('signature-pan'), [
      { state: State.BEGAN, x: 20, y: 100 },
      { state: State.ACTIVE, x: 20, y: 100 },
      { state: State.ACTIVE, x: 20 + length, y: 100 },
      { state: State.END, x: 20 + length, y: 100 },
    ]),
  );
}

async function expectSaveRefused() {
  await pressButton('Save signature');
  expect(await screen.findByText('Please sign in the box.')).toBeOnTheScreen();
  expect(await getEngine().listQueue()).toEqual([]);
}

beforeEach(async () => {
  await startOnJob();
  await pressButton(/^Signature/);
  fireEvent.changeText(await screen.findByLabelText('Signer’s name'), 'Petra Vogel');
});

test('a stroke can neither scroll the page nor swipe back', () => {
  expect(getByGestureTestId('signature-pan').config).toMatchObject({
    minDist: 0,
    shouldCancelWhenOutside: false,
  });
  expect(screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.gestureEnabled).toBe(false);
});

test('an empty pad is not saved', expectSaveRefused);

test('a lone dot is not saved', async () => {
  await drawLine(2);

  await expectSaveRefused();
});

test('a cleared pad is not saved', async () => {
  await drawLine(150);
  await pressButton('Clear');

  await expectSaveRefused();
});

test('extra work cannot be changed under a signature', async () => {
  await pressButton('Add extra work or material');

  await drawLine(150);

  expect(screen.getByLabelText('Extra work or material')).toHaveProp('readOnly', true);
});

test('a full storage keeps the drawing for another attempt', async () => {
  await drawLine(150);
  jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButton('Save signature');
  expect(await screen.findByText(/Free some storage/)).toBeOnTheScreen();
  await pressButton('Save signature');

  expect(await screen.findByText('Signed by Petra Vogel')).toBeOnTheScreen();
  expect(listTemporaryFiles()).toEqual([]);
});

test('going back asks first, and declining keeps the drawing', async () => {
  await drawLine(150);

  await pressButton('Back');
  await pressButton('Keep editing');
  await pressButton('Save signature');

  expect(await screen.findByText('Signed by Petra Vogel')).toBeOnTheScreen();
});
