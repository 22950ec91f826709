import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';
import { renderScreens } from '../../test/renderScreens';
import { pressButton, waitForIdle } from '../../test/userActions';
import { AppLockedContext } from '../context/AppLockedContext';
import { useConfirmation } from '../hooks/useConfirmation';
import { Button } from './Button';
import { Sheet } from './Sheet';

function OpenSheet({ followUp }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <Sheet
      isVisible={isVisible}
      title="Add a photo"
      onClose={() => setIsVisible(false)}
    >
      {closeAndRun => (
        <Button label="Import" onPress={() => closeAndRun(followUp)} />
      )}
    </Sheet>
  );
}

it('announces its title once it is open', async () => {
  const { system } = await renderScreens({ SheetScreen: () => <OpenSheet /> });

  expect(system.announcements).toEqual(['Add a photo']);
});

it("closes on Android's back button", async () => {
  await renderScreens({ SheetScreen: () => <OpenSheet /> });
  fireEvent(screen.getByText('Add a photo'), 'requestClose');
  await waitForIdle();

  expect(screen.queryByText('Add a photo')).toBeNull();
});

it('runs a follow-up only after the sheet is hidden', async () => {
  const followUp = jest.fn();
  await renderScreens({ SheetScreen: () => <OpenSheet followUp={followUp} /> });
  fireEvent.press(screen.getByRole('button', { name: 'Import' }));
  expect(followUp).not.toHaveBeenCalled();

  await waitForIdle();
  expect(followUp).toHaveBeenCalledTimes(1);
});

describe('without a native dismissal event', () => {
  async function pressImportOn(platform) {
    const followUp = jest.fn();
    await renderScreens({
      SheetScreen: () => <OpenSheet followUp={followUp} />,
    });
    const platformStub = jest.replaceProperty(Platform, 'OS', platform);
    const dismissalStub = jest
      .spyOn(Modal.prototype, 'componentDidUpdate')
      .mockImplementation();
    await pressButton('Import');
    dismissalStub.mockRestore();
    platformStub.restore();
    return followUp;
  }

  it('postpones the follow-up on iOS', async () => {
    expect(await pressImportOn('ios')).not.toHaveBeenCalled();
  });

  it('runs the follow-up on Android', async () => {
    expect(await pressImportOn('android')).toHaveBeenCalledTimes(1);
  });
});

it('is hidden while the app is locked', async () => {
  const LockedScreen = () => (
    <AppLockedContext value>
      <OpenSheet />
    </AppLockedContext>
  );
  await renderScreens({ LockedScreen });

  expect(screen.queryByText('Add a photo')).toBeNull();
});

it.each([
  ['Save anyway', true],
  ['Cancel', false],
  ['Close', false],
])(
  'resolves a confirmation answered with "%s" to %s',
  async (label, expectedAnswer) => {
    const onAnswer = jest.fn();
    function QuestionScreen() {
      const requestConfirmation = useConfirmation();
      const confirmation = {
        title: 'More than prescribed',
        confirmLabel: 'Save anyway',
      };
      return (
        <Button
          label="Save"
          onPress={() => requestConfirmation(confirmation).then(onAnswer)}
        />
      );
    }
    await renderScreens({ QuestionScreen });
    await pressButton('Save');
    await pressButton(label);

    expect(onAnswer.mock.calls).toEqual([[expectedAnswer]]);
  },
);
