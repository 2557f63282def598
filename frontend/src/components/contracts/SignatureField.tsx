import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SignaturePadHandle } from '../../adapters/types';
import type { Signature } from '../../api/generated';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useScrollLock } from '../../contexts/ScrollLockContext';
import { radius, spacing, useColors } from '../../theme';
import { AppText, Row, Stack, TextButton } from '../ui';

interface SignatureFieldProps {
  /** Identifies the text that is being signed. The pad is emptied when it changes. */
  digest: string;
  value: Signature | null | undefined;
  onChange(signature: Signature | null): void;
}

export function SignatureField(props: SignatureFieldProps) {
  return <SignatureBox key={props.digest} {...props} />;
}

function SignatureBox({ digest, value, onChange }: SignatureFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const { SignaturePad } = useAdapters();
  const setIsScrollLocked = useScrollLock();
  const padRef = useRef<SignaturePadHandle>(null);
  const image = value?.digest === digest ? value.image : undefined;
  const [initialImage] = useState(image);

  useEffect(() => {
    // On iOS, a stroke to the right would otherwise start the back gesture.
    navigation.setOptions({ gestureEnabled: false });
    return () => {
      navigation.setOptions({ gestureEnabled: true });
      setIsScrollLocked(false);
    };
  }, [navigation, setIsScrollLocked]);

  function clearSignature(): void {
    padRef.current?.clearSignature();
    onChange(null);
  }

  return (
    <Stack gap="xs">
      <Row justify="space-between" style={styles.header}>
        <AppText variant="small" weight="medium" color="onSurfaceVariant">
          {t('contracts.signing.signature')}
        </AppText>
        <TextButton
          isSmall
          label={t('contracts.signing.clear')}
          isDisabled={!image}
          onPress={clearSignature}
        />
      </Row>
      <View
        // The pad reports no end for a stroke that the system cancels.
        onTouchCancel={() => setIsScrollLocked(false)}
        style={[styles.pad, { borderColor: colors.outlineVariant }]}
      >
        <SignaturePad
          ref={padRef}
          initialImage={initialImage}
          onDrawingChange={setIsScrollLocked}
          onChange={(newImage) => onChange({ digest, image: newImage })}
        />
        <View style={[styles.baseline, { backgroundColor: colors.outline }]} />
      </View>
      <AppText variant="small" color="onSurfaceVariant">
        {t('contracts.signing.consent')}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.sm },
  // White in both color schemes, because the strokes are black.
  pad: {
    height: 168,
    overflow: 'hidden',
    borderWidth: 1.5,
    borderRadius: radius.field,
    backgroundColor: 'white',
  },
  baseline: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: spacing.xxl,
    height: StyleSheet.hairlineWidth,
    pointerEvents: 'none',
  },
});
