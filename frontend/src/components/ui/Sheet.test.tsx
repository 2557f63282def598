import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, Platform, ScrollView, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { renderScreen } from '../../../test/render';

function NestedSheets({ hasUnsavedChanges = false }) {
  const [openCount, setOpenCount] = useState(1);
  return (
    openCount > 0 && (
      <Sheet title="Form" hasUnsavedChanges={hasUnsavedChanges} onClose={() => setOpenCount(0)}>
        <Button label="Pick" onPress={() => setOpenCount(2)} />
        {openCount > 1 && <Sheet title="Picker" onClose={() => setOpenCount(1)} />}
      </Sheet>
    )
  );
}

function listHeadings() {
  const headings = screen.queryAllByRole('heading', { includeHiddenElements: true });
  return headings.map(({ props }) => props.children);
}

beforeEach(() => {
  jest.clearAllMocks();
  // The library's mock never reports that it has closed.
  jest.spyOn(BottomSheet.prototype, 'forceClose').mockImplementation(function () {
    this.props.onClose();
  });
});

describe('a sheet in a container of height 800 that reports index -1', () => {
  async function reportClosedAt(position) {
    await renderScreen(<NestedSheets />);
    fireEvent(screen.getByLabelText('Form'), 'layout', {
      nativeEvent: { layout: { height: 800 } },
    });
    const { onChange, onClose } = screen.UNSAFE_getByType(BottomSheet).props;
    await act(async () => {
      onChange(-1, position);
      onClose();
    });
  }

  test('stays open while it is on screen', async () => {
    await reportClosedAt(300);

    expect(listHeadings()).toEqual(['Form']);
  });

  test('closes once it is dragged off screen', async () => {
    await reportClosedAt(800);

    expect(listHeadings()).toEqual([]);
  });
});

describe('a keyboard that shrinks the sheet', () => {
  async function openKeyboard({ fieldTop }) {
    await renderScreen(<NestedSheets />);
    KeyboardController.isVisible.mockReturnValueOnce(true);
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
      measureLayout: (_ancestor, onSuccess) => onSuccess(0, fieldTop, 320, 48),
    });
    fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
      nativeEvent: { layout: { height: 200 } },
    });
  }

  test('scrolls a covered field into view', async () => {
    await openKeyboard({ fieldTop: 400 });

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 280, animated: false });
  });

  test('leaves a visible field where it is', async () => {
    await openKeyboard({ fieldTop: 40 });

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    test('closes only the topmost sheet', async () => {
      await renderScreen(<NestedSheets />);
      await fireEventAsync.press(screen.getByRole('button', { name: 'Pick' }));

      await pressBack();

      expect(listHeadings()).toEqual(['Form']);
    });

    test('asks before it discards unsaved input', async () => {
      await renderScreen(<NestedSheets hasUnsavedChanges />);

      await pressBack();

      expect(listHeadings()).toEqual(['Form', 'Discard your changes?']);
    });

    test('closes a dialog and keeps the sheet below it', async () => {
      await renderScreen(<NestedSheets hasUnsavedChanges />);
      await pressBack();

      await pressBack();

      expect(listHeadings()).toEqual(['Form']);
    });
  });
}
