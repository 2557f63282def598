import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, ScrollView, View } from 'react-native';

import { SigningSheet } from './SigningSheet';
import { renderScreen } from '../../../test/render';
import type { SignaturePadProps } from '../../adapters/types';

const IMAGE = 'data:image/png;base64,AAAA';

function SignaturePad({ onDrawingChange, onChange }: SignaturePadProps) {
  return (
    <View
      testID="pad"
      onTouchStart={() => onDrawingChange(true)}
      onTouchEnd={() => onChange(IMAGE)}
    />
  );
}

function EditableContract({ onSign }: { onSign(): void }) {
  const [digest, setDigest] = useState('first');
  const draft = { title: 'Waiver', text_parts: ['I agree.'], digest };
  return (
    <>
      <Button testID="edit" title="Edit" onPress={() => setDigest('second')} />
      <SigningSheet draft={draft} defaultName="Hana Sato" onSign={onSign} onClose={jest.fn()} />
    </>
  );
}

async function renderSheet() {
  const onSign = jest.fn();
  await renderScreen(<EditableContract onSign={onSign} />, { adapters: { SignaturePad } });
  return onSign;
}

const submitSheet = () => userEvent.press(screen.getByRole('button', { name: 'Agree and sign' }));

test('submits the drawing with the name and the digest of the shown text', async () => {
  const onSign = await renderSheet();
  await fireEventAsync(screen.getByTestId('pad'), 'touchEnd');

  await submitSheet();

  expect(onSign.mock.calls[0][0]).toEqual({
    digest: 'first',
    image: IMAGE,
    signer_name: 'Hana Sato',
  });
});

test('asks for a new signature after the text has changed', async () => {
  const onSign = await renderSheet();
  await fireEventAsync(screen.getByTestId('pad'), 'touchEnd');
  await fireEventAsync.press(screen.getByTestId('edit', { includeHiddenElements: true }));

  await submitSheet();

  expect(screen.getByText('Sign in the box below the text first.')).toBeOnTheScreen();
  expect(onSign).not.toHaveBeenCalled();
});

test('does not scroll during a stroke', async () => {
  await renderSheet();

  await fireEventAsync(screen.getByTestId('pad'), 'touchStart');

  expect(screen.UNSAFE_getByType(ScrollView).props.scrollEnabled).toBe(false);
});
